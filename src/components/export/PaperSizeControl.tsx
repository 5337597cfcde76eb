import * as z from 'zod';

import { SegmentedControl, type Option } from '@/components/ui';
import { usePersistedValue } from '@/hooks/usePersistedValue';
import { useServices } from '@/stores/StoresProvider';
import { getDefaultPaperSize, PAPER_SIZES, type PaperSize } from '@core/reports';

const PAPER_OPTIONS: Option<PaperSize>[] = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
];

const CHOSEN_PAPER_SIZE = {
  key: 'paperSize',
  schema: z.enum(PAPER_SIZES).nullable(),
  initialValue: null,
};

/** The size last chosen on this device, or else the usual one of the device's region. */
export function usePaperSize(): PaperSize {
  const { regionCode } = useServices().locale;
  return usePersistedValue(CHOSEN_PAPER_SIZE).value ?? getDefaultPaperSize(regionCode);
}

export function PaperSizeControl() {
  const { updateValue } = usePersistedValue(CHOSEN_PAPER_SIZE);
  const paperSize = usePaperSize();
  return (
    <SegmentedControl
      label="Paper size"
      options={PAPER_OPTIONS}
      value={paperSize}
      onChange={(value) => void updateValue(() => value)}
    />
  );
}
