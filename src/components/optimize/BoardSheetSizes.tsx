import omitBy from 'lodash/omitBy';
import { useState } from 'react';

import {
  Button,
  ButtonRow,
  FieldScope,
  ListGroup,
  ListRow,
  ModalSheet,
  SectionHeader,
  useCommitFields,
} from '@/components/ui';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { useRunSettings } from '@/hooks/useRunSettings';
import { describeBoard, formatCount, type BoardGroup } from '@core/cutList';
import { formatSheetSize, getSheetSize } from '@core/sheetLayout';

import { BoardSwatch } from './BoardSwatch';
import { SheetSizePicker } from './SheetSizePicker';

/** The project's boards, each of which can be given a sheet size of its own. */
export function BoardSheetSizes({ boards }: { boards: readonly BoardGroup[] }) {
  const { unit } = useLengthDisplay();
  const { settings } = useRunSettings();
  const [editedGroup, setEditedGroup] = useState<BoardGroup | null>(null);
  if (boards.length === 0) return null;

  function describeSheets({ boardKey, panelCount }: BoardGroup): string {
    const size = formatSheetSize(getSheetSize(settings, boardKey), unit);
    const hasOwnSize = boardKey in settings.boardSheetSizes;
    return `${formatCount(panelCount, 'part')} · ${hasOwnSize ? `Own size, ${size}` : size}`;
  }

  return (
    <>
      <SectionHeader title="Boards" detail="Each can have its own size" />
      <ListGroup>
        {boards.map((group) => (
          <ListRow
            key={group.boardKey}
            title={describeBoard(group.board, unit)}
            subtitle={describeSheets(group)}
            leading={<BoardSwatch board={group.board} />}
            onPress={() => setEditedGroup(group)}
          />
        ))}
      </ListGroup>
      {editedGroup && (
        <FieldScope>
          <BoardSizeSheet group={editedGroup} onClose={() => setEditedGroup(null)} />
        </FieldScope>
      )}
    </>
  );
}

function BoardSizeSheet({ group, onClose }: { group: BoardGroup; onClose: () => void }) {
  const { boardKey, board } = group;
  const { unit } = useLengthDisplay();
  const { settings, changeSettings } = useRunSettings();
  const { boardSheetSizes } = settings;
  const commitFields = useCommitFields();

  function commitAndClose() {
    if (commitFields()) onClose();
  }

  function removeOwnSize() {
    changeSettings({ boardSheetSizes: omitBy(boardSheetSizes, (_, key) => key === boardKey) });
    onClose();
  }

  return (
    <ModalSheet
      title="Sheet size"
      subtitle={describeBoard(board, unit)}
      onClose={commitAndClose}
      footer={
        <ButtonRow>
          {boardKey in boardSheetSizes && (
            <Button label="Same as others" variant="neutral" onPress={removeOwnSize} />
          )}
          <Button label="Done" onPress={commitAndClose} />
        </ButtonRow>
      }
    >
      <SheetSizePicker
        value={getSheetSize(settings, boardKey)}
        onChange={(size) =>
          changeSettings({ boardSheetSizes: { ...boardSheetSizes, [boardKey]: size } })
        }
      />
    </ModalSheet>
  );
}
