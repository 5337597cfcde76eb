import { add, remove, scanOutline, syncOutline } from 'ionicons/icons';

import type { SceneController } from '../../../core/scene';
import { CAMERA_KEY_ACTIONS } from '../scene/keyboardInput';
import { Icon } from './Icon';

const CAMERA_BUTTONS = [
  { label: 'Turn', icon: syncOutline, applyAction: CAMERA_KEY_ACTIONS.ArrowLeft },
  { label: 'Zoom out', icon: remove, applyAction: CAMERA_KEY_ACTIONS['-'] },
  { label: 'Zoom in', icon: add, applyAction: CAMERA_KEY_ACTIONS['+'] },
  { label: 'Reset the view', icon: scanOutline, applyAction: CAMERA_KEY_ACTIONS.Home },
];

export function CameraButtons({ controller }: { controller: SceneController }) {
  return (
    <div class="camera-buttons">
      {CAMERA_BUTTONS.map(({ label, icon, applyAction }) => (
        <button
          key={label}
          type="button"
          title={label}
          aria-label={label}
          onClick={() => applyAction(controller)}
        >
          <Icon icon={icon} />
        </button>
      ))}
    </div>
  );
}

interface ToggleButtonProps {
  icon: string;
  label: string;
  isPressed: boolean;
  onPress: () => void;
}

export function ToggleButton({ icon, label, isPressed, onPress }: ToggleButtonProps) {
  return (
    <button type="button" aria-label={label} aria-pressed={isPressed} onClick={onPress}>
      <Icon icon={icon} />
      <span class="toggle-label">{label}</span>
    </button>
  );
}
