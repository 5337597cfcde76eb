import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import type { Tool } from '@core/sceneEditor';
import { colors, radii, sizes, spacing } from '@core/theme';

import type { EditorProps } from './useBuildEditor';

/** Five labels must fit one row of a small phone. */
const MAX_FONT_SCALE = 1.2;

const TOOLS: { tool: Tool; label: string; icon: IconName }[] = [
  { tool: 'move', label: 'Move', icon: 'move' },
  { tool: 'rotate', label: 'Rotate', icon: 'refresh-outline' },
  { tool: 'align', label: 'Align', icon: 'magnet-outline' },
  { tool: 'piece', label: 'Create piece', icon: 'pencil-outline' },
];

interface ToolButtonProps {
  label: string;
  icon: IconName;
  /** Undefined for an action, which is never the current tool. */
  checked?: boolean;
  disabled: boolean;
  onPress: () => void;
}

function ToolButton({ label, icon, checked, ...touchableProps }: ToolButtonProps) {
  const color = checked ? 'accentText' : 'textSecondary';
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={checked}
      {...touchableProps}
      style={styles.button}
    >
      <View style={[styles.iconPill, checked && styles.checkedPill]}>
        <Icon name={icon} size={spacing.xl} color={color} />
      </View>
      <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Add and the four tools. Pressing the current tool shows or hides its controls. */
export function ToolTabs({ editor }: EditorProps) {
  const { isReadOnly, content } = editor;

  function selectTool(tool: Tool) {
    const isCurrent = tool === editor.tool;
    // Create piece starts collapsed, because its points are set in the room.
    const showsControls = isCurrent ? editor.pane !== 'tool' : tool !== 'piece';
    editor.showPane(showsControls ? 'tool' : 'summary');
    if (!isCurrent) editor.sendEvent({ type: 'selectTool', tool });
  }

  return (
    <View role="toolbar" aria-label="Tools" style={styles.row}>
      <ToolButton
        label="Add"
        icon="add-circle-outline"
        disabled={isReadOnly}
        onPress={() => editor.showDialog('add')}
      />
      <View style={styles.divider} />
      {TOOLS.map(({ tool, ...buttonProps }) => {
        const disabled = isReadOnly || (tool !== 'piece' && content.items.length === 0);
        return (
          <ToolButton
            key={tool}
            {...buttonProps}
            checked={tool === editor.tool && !disabled}
            disabled={disabled}
            onPress={() => selectTool(tool)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.md },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.button,
  },
  iconPill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.tile,
  },
  checkedPill: { backgroundColor: colors.accentTint },
  divider: { width: 1, marginVertical: spacing.sm, backgroundColor: colors.divider },
});
