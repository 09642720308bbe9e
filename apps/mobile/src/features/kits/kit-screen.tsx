import { validateKit } from '@fti/domain/commands/kits/edit-kit';
import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import type { Kit, KitLine } from '@fti/domain/rows/kits';
import { useLocalSearchParams } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useIsOffline, useSnapshot } from '@/data/hooks/use-client';
import { useDraftForm } from '@/data/hooks/use-draft-form';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { toCurrentKitLines, validateKitName } from '@/data/queries/kits';
import { OnlineCommandButton } from '@/shared/online-command';
import { RestoredEditsNotice } from '@/shared/restored-edits-notice';
import { ProductInputBar } from '@/shared/scanner/product-input-bar';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Column, ControlRow, Row } from '@/ui/layout';
import { MissingScreen } from '@/ui/missing-screen';
import { navigateBack } from '@/ui/navigation';
import { ErrorNotice } from '@/ui/notice';
import { RowGroup, Section } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { useShowToast } from '@/ui/toast';

type KitValues = Pick<Kit, 'name' | 'lines'>;

interface KitLineRowProps {
  line: KitLine;
  onChange: (qty: number) => void;
  onRemove: () => void;
}

function KitLineRow({ line, onChange, onRemove }: KitLineRowProps): ReactNode {
  const product = useSnapshot().getRow('products', line.product_id);
  const name = product?.name ?? 'A part';
  return (
    <Column padding="md" gap="sm">
      <ControlRow control={<Stepper label={name} value={line.qty} onChange={onChange} onRemove={onRemove} />}>
        <Text variant="label">{name}</Text>
        <Text variant="detail" color="muted">
          {joinDetails(product?.sku, product?.unit)}
        </Text>
      </ControlRow>
      {product?.archived && (
        <Row>
          <Badge label="Archived, so the kit leaves it out" tone="warning" />
        </Row>
      )}
    </Column>
  );
}

/** Without a `kit`, it creates one. */
function KitForm({ kit }: { kit: Kit | undefined }): ReactNode {
  const snapshot = useSnapshot();
  const isOffline = useIsOffline();
  const submitCommand = useSubmitCommand();
  const showToast = useShowToast();
  const storedValues = { name: kit?.name ?? '', lines: kit?.lines ?? [] };
  const form = useDraftForm<KitValues>({
    draftKey: `kit.${kit?.id ?? 'new'}`,
    createInitialValues: (savedValues) => savedValues ?? storedValues,
    validate: validateValues,
    async onSubmit({ name, lines }, { key, clientId }) {
      const payload = { kit_id: kit?.id ?? clientId, name, lines: toCurrentKitLines(snapshot, lines) };
      await submitCommand({ kind: kit ? 'update_kit' : 'create_kit', client_id: clientId, ...payload }, key);
      navigateBack();
      showToast({ message: `Saved the kit ${name.trim()}` });
    },
  });
  const { values, setValue, submit } = form;
  const lines = toCurrentKitLines(snapshot, values.lines);

  function validateValues(kitValues: KitValues): string | undefined {
    if (kit && isOffline) return 'Needs a connection';
    return validateKit(kitValues) ?? validateKitName(snapshot, kit?.id ?? '', kitValues.name);
  }

  const footer = (
    <>
      <ProductInputBar
        locationId={undefined}
        lines={lines.map(({ product_id, qty }) => ({ productId: product_id, qty }))}
        onProduct={({ id }, qty) => setValue('lines', (current) => [...current, { product_id: id, qty }])}
      />
      <ErrorNotice message={submit.error} />
      <Button
        label={`Save kit of ${formatCount(lines.length, 'part')}`}
        blockedReason={validateValues({ ...values, lines })}
        isBusy={submit.isRunning}
        onPress={submit.run}
      />
    </>
  );
  return (
    <Screen title={kit ? 'Edit kit' : 'New kit'} footer={footer}>
      <RestoredEditsNotice
        hasEdits={form.savedValues !== undefined}
        onDiscard={() => form.resetValues(storedValues)}
      />
      <TextField label="Name" value={values.name} onChangeText={(name) => setValue('name', name)} />
      <Section title="Parts">
        {lines.length === 0 ? (
          <Text color="muted">Search for each part, or scan it.</Text>
        ) : (
          <RowGroup>
            {lines.map((line) => (
              <KitLineRow
                key={line.product_id}
                line={line}
                onChange={(qty) =>
                  setValue(
                    'lines',
                    lines.map((each) => (each === line ? { ...line, qty } : each)),
                  )
                }
                onRemove={() =>
                  setValue(
                    'lines',
                    lines.filter((each) => each !== line),
                  )
                }
              />
            ))}
          </RowGroup>
        )}
      </Section>
      {kit && (
        <OnlineCommandButton
          command={{ kind: 'remove_kit', kit_id: kit.id }}
          icon={Trash2}
          label="Remove kit"
          message="Technicians can no longer choose it. Past issues stay as they are."
          successMessage={`Removed the kit ${kit.name}`}
          onSuccess={navigateBack}
        />
      )}
    </Screen>
  );
}

export function KitScreen(): ReactNode {
  const snapshot = useSnapshot();
  const { id } = useLocalSearchParams<{ id?: string }>();
  // The form stays open while its own removal is confirmed.
  const [kit] = useState(() => snapshot.getRow('kits', id ?? ''));
  if (id !== undefined && (!kit || kit.is_removed)) return <MissingScreen subject="kit" />;
  return <KitForm kit={kit} />;
}
