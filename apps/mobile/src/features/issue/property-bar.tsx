import type { Property } from '@fti/domain/rows/catalog';
import { POINTS_PER_ISSUE } from '@fti/domain/score/penalties';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState, type ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listRecentProperties } from '@/data/queries/properties';
import { PropertyPicker } from '@/shared/pickers/property-picker';
import { Button } from '@/ui/button';
import { Choice, type ChoiceOption } from '@/ui/choice';
import { Column, Row } from '@/ui/layout';
import { PROPERTY_LATER } from './issue-values';

const RECENT_PROPERTY_COUNT = 5;
const LATER_OPTION: ChoiceOption<string> = {
  value: PROPERTY_LATER,
  label: 'Add property later',
  detail: `Costs ${POINTS_PER_ISSUE} points until added`,
};

function toPropertyOption({ id, label, address_text }: Property): ChoiceOption<string> {
  return { value: id, label, detail: address_text };
}

/** Offers the recent properties for one tap, and the full picker. It chooses none by itself. */
export function PropertyBar({
  value,
  onChange,
}: {
  value: string | null;
  onChange: (value: string) => void;
}): ReactNode {
  const snapshot = useSnapshot();
  const [isPicking, setIsPicking] = useState(false);
  // What was chosen in the picker or restored from a draft goes first, where it is in view.
  const [pickedValue, setPickedValue] = useState(value);
  const recentProperties = useMemo(
    () => listRecentProperties(snapshot).slice(0, RECENT_PROPERTY_COUNT),
    [snapshot],
  );
  const pickedProperty = snapshot.getRow('properties', pickedValue ?? '');
  const options = [
    ...(pickedValue === PROPERTY_LATER ? [LATER_OPTION] : []),
    ...Array.from(
      new Set(pickedProperty ? [pickedProperty, ...recentProperties] : recentProperties),
      toPropertyOption,
    ),
  ];

  function pickValue(newValue: string): void {
    setPickedValue(newValue);
    onChange(newValue);
  }

  return (
    <Row>
      {options.length > 0 && (
        <Column fill>
          <Choice label="Property" layout="scroll" options={options} value={value} onChange={onChange} />
        </Column>
      )}
      <Button
        label="Find or add a property"
        icon={MapPin}
        variant="secondary"
        shape={options.length > 0 ? 'icon' : 'regular'}
        fill={options.length === 0}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PropertyPicker
          onSelect={pickValue}
          onDefer={() => pickValue(PROPERTY_LATER)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
}
