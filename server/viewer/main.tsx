import { render } from 'preact';

import { App } from './components/App';

const container = document.getElementById('app');
if (!container) throw new Error('index.html must have an element with id "app"');
render(<App token={location.hash.slice(1)} />, container);

// Opening another link in the same tab changes only the fragment, which loads no page.
addEventListener('hashchange', () => location.reload());
