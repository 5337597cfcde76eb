import { EmptyState, ListGroup, ListRow, Text, type IconName } from '@/components/ui';
import { describeHardwareQty, type HardwareTotal } from '@core/cutList';
import type { HardwareKind, Unit } from '@core/types';
import { formatLength, formatSize } from '@core/units';

export const HARDWARE_ICONS: Record<HardwareKind, IconName> = {
  hinge: 'book-outline',
  slide: 'swap-horizontal-outline',
  handle: 'hand-left-outline',
  shelfPin: 'pin-outline',
  hangingRail: 'shirt-outline',
  railSupport: 'radio-button-on-outline',
  leg: 'easel-outline',
  screw: 'add-circle-outline',
  wallAnchor: 'link-outline',
  wallBracket: 'return-up-forward-outline',
  worktop: 'layers-outline',
};

function describeHardwareSize({ lengthMm, sectionMm }: HardwareTotal, unit: Unit) {
  if (lengthMm === undefined) return undefined;
  return sectionMm
    ? formatSize([lengthMm, ...sectionMm], unit)
    : `${formatLength(lengthMm, unit)} long`;
}

export function HardwareList({ hardware, unit }: { hardware: HardwareTotal[]; unit: Unit }) {
  if (hardware.length === 0) {
    return (
      <EmptyState
        icon="construct-outline"
        title="No hardware"
        message="Hinges, slides, handles and screws appear here when the design needs them."
      />
    );
  }
  return (
    <ListGroup>
      {hardware.map((total) => (
        <ListRow
          key={total.hardwareKey}
          icon={HARDWARE_ICONS[total.kind]}
          title={total.label}
          subtitle={describeHardwareSize(total, unit)}
          trailing={
            <Text variant="subheading" numeric>
              {describeHardwareQty(total)}
            </Text>
          }
        />
      ))}
    </ListGroup>
  );
}
