import { useState } from 'react';

import { BoundedLengthField } from '@/components/editor/controls/BoundedLengthField';
import { SwitchRow } from '@/components/ui';
import { useDraftActions } from '@/hooks/useDraft';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { MAX_SCENE_LENGTH_MM, MIN_ROOM_LENGTH_MM } from '@core/project';
import { getDefaultRoom, setRoom } from '@core/sceneEditor';
import type { Room } from '@core/types';

import type { EditorProps } from '../useBuildEditor';

const ROOM_FIELDS: { key: keyof Room; label: string; hint: string }[] = [
  { key: 'widthMm', label: 'Room width', hint: 'Along the back wall' },
  { key: 'depthMm', label: 'Room depth', hint: 'Along the side walls' },
  { key: 'heightMm', label: 'Room height', hint: 'Floor to ceiling' },
];

export function RoomControls({ editor: { projectId, content, isReadOnly } }: EditorProps) {
  const { edit } = useDraftActions(projectId);
  const { unit } = useLengthDisplay();
  const { room } = content.settings;
  const [removedRoom, setRemovedRoom] = useState<Room | null>(null);

  function toggleRoom(hasRoom: boolean) {
    setRemovedRoom(room);
    edit((current) => setRoom(current, hasRoom ? (removedRoom ?? getDefaultRoom(unit)) : null));
  }

  const resizeRoom = (changes: Partial<Room>) =>
    edit((current) =>
      setRoom(current, current.settings.room && { ...current.settings.room, ...changes }),
    );

  return (
    <>
      {room &&
        ROOM_FIELDS.map(({ key, ...texts }) => (
          <BoundedLengthField
            key={key}
            {...texts}
            valueMm={room[key]}
            minMm={MIN_ROOM_LENGTH_MM}
            maxMm={MAX_SCENE_LENGTH_MM}
            disabled={isReadOnly}
            onCommit={(lengthMm) => resizeRoom({ [key]: lengthMm })}
          />
        ))}
      <SwitchRow
        flush
        title="Floor and walls"
        subtitle="Items snap to them and stay inside"
        value={room !== null}
        disabled={isReadOnly}
        onChange={toggleRoom}
      />
    </>
  );
}
