import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ReactNode } from 'react';
import { EDGES, NO_EDIT, trimEdge, type Edge, type PhotoEdit } from '@/device/photos/photo-edit';
import { Button } from '@/ui/button';
import type { Glyph } from '@/ui/icon';
import { Row } from '@/ui/layout';

const EDGE_BUTTONS: Record<Edge, { label: string; icon: Glyph }> = {
  top: { label: 'Top', icon: ArrowDownToLine },
  bottom: { label: 'Bottom', icon: ArrowUpToLine },
  left: { label: 'Left', icon: ArrowRightToLine },
  right: { label: 'Right', icon: ArrowLeftToLine },
};

interface CropControlsProps {
  edit: PhotoEdit;
  onChange: (edit: PhotoEdit) => void;
  onDone: () => void;
}

export function CropControls({ edit, onChange, onDone }: CropControlsProps): ReactNode {
  return (
    <>
      <Row align="stretch" role="group" aria-label="Trim an edge">
        {EDGES.map((edge) => (
          <Button
            key={edge}
            fill
            shape="tile"
            variant="secondary"
            {...EDGE_BUTTONS[edge]}
            onPress={() => onChange(trimEdge(edit, edge))}
          />
        ))}
      </Row>
      <Row>
        <Button
          fill
          label="Reset"
          variant="secondary"
          onPress={() => onChange({ ...edit, insets: NO_EDIT.insets })}
        />
        <Button fill label="Done" onPress={onDone} />
      </Row>
    </>
  );
}
