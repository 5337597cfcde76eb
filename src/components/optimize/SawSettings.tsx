import { LengthField, ListGroup, SwitchRow } from '@/components/ui';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { useRunSettings } from '@/hooks/useRunSettings';
import { describeRunProblem, findSettingProblem } from '@core/sheetLayout';

const LENGTH_FIELDS = [
  {
    key: 'kerfMm',
    problemCode: 'invalidKerf',
    label: 'Kerf',
    hint: "The width of your blade's cut",
  },
  { key: 'trimMm', problemCode: 'invalidTrim', label: 'Trim', hint: 'Taken off each factory edge' },
] as const;

export function SawSettings() {
  const { unit } = useLengthDisplay();
  const { settings, changeSettings } = useRunSettings();
  return (
    <ListGroup padded>
      {LENGTH_FIELDS.map(({ key, problemCode, label, hint }) => (
        <LengthField
          key={key}
          label={label}
          hint={hint}
          valueMm={settings[key]}
          unit={unit}
          precision="exact"
          onCommit={(lengthMm) => {
            const problem = findSettingProblem(problemCode, { ...settings, [key]: lengthMm });
            return problem
              ? describeRunProblem(problem, unit).message
              : changeSettings({ [key]: lengthMm });
          }}
        />
      ))}
      <SwitchRow
        flush
        title="Follow the grain"
        subtitle="Grain-locked parts are never turned"
        value={settings.grain}
        onChange={(grain) => changeSettings({ grain })}
      />
      <SwitchRow
        flush
        title="Simple cuts"
        subtitle="Three stages at most, for a track saw"
        value={settings.simpleCuts}
        onChange={(simpleCuts) => changeSettings({ simpleCuts })}
      />
    </ListGroup>
  );
}
