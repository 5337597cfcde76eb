/* The build adds the custom properties of core/theme. */
@import './base.css';
@import './controls.css';
@import './stage.css';
@import './sheet.css';
@import './messages.css';
@import './wide.css';
