import { Notice } from '@/components/ui';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import {
  applyDesignFix,
  describeDesignFix,
  describeDesignProblem,
  findContentErrors,
  type DesignFix,
} from '@core/project';

import { InvalidParamsNotice } from './InvalidParamsNotice';
import { useCommitParamEdit } from './useCommitParamEdit';
import { useDesignChecks } from './useDesignChecks';
import { useEditedItem, type ItemIds } from './useEditedItem';

/** The result of `useDesignChecks`, each check with the button that fixes it. */
export function CheckList(itemIds: ItemIds) {
  const { checks, isStale } = useDesignChecks(itemIds);
  const edited = useEditedItem(itemIds);
  const { unit } = useLengthDisplay();
  const commitParamEdit = useCommitParamEdit(itemIds);
  if (!edited) return null;

  if (findContentErrors({ items: [edited.item], settings: edited.settings }).length > 0) {
    return <InvalidParamsNotice {...itemIds} />;
  }
  if (checks.length === 0) {
    return (
      <Notice
        tone="success"
        title="No problems found"
        message="Shelves, doors, drawers and hanging rails are checked after every change."
      />
    );
  }

  const createFixAction = (fix: DesignFix) => ({
    label: describeDesignFix(fix, unit),
    // A fix is valid only for the params that it was found for.
    disabled: isStale || edited.isReadOnly,
    onPress: () => commitParamEdit((item) => applyDesignFix(item, fix)),
  });
  return checks.map((check) => (
    <Notice
      key={check.code}
      tone="warning"
      message={describeDesignProblem(check, unit)}
      action={check.fix ? createFixAction(check.fix) : undefined}
    />
  ));
}
