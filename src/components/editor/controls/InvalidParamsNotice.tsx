import { Notice } from '@/components/ui';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { getDefaultParams } from '@core/catalog';
import { describeContentError, findContentErrors } from '@core/project';

import { useCommitParamEdit } from './useCommitParamEdit';
import { useEditedItem, type ItemIds } from './useEditedItem';

/** For stored params that the plan refuses. No single field can correct several at once. */
export function InvalidParamsNotice(itemIds: ItemIds) {
  const edited = useEditedItem(itemIds);
  const { unit } = useLengthDisplay();
  const commitParamEdit = useCommitParamEdit(itemIds);
  if (!edited?.template || edited.isReadOnly) return null;

  const [error] = findContentErrors({ items: [edited.item], settings: edited.settings });
  if (!error) return null;
  const params = getDefaultParams(edited.template, unit);
  return (
    <Notice
      tone="danger"
      message={describeContentError(error, unit)}
      action={{
        label: "Use the plan's sizes",
        onPress: () => commitParamEdit((item) => ({ ...item, params })),
      }}
    />
  );
}
