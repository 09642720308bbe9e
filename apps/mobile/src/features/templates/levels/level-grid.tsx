import { formatQuantity } from '@fti/domain/primitives/quantity';
import { joinDetails } from '@fti/domain/primitives/text';
import { memo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type TextInput } from 'react-native';
import type { BinView } from '@/data/queries/bins';
import { ShelfTag } from '@/ui/badge';
import { FormScrollView } from '@/ui/form-scroll-view';
import { Column, Row } from '@/ui/layout';
import { NumberCell, NumberCellHeading, type CellState } from '@/ui/number-cell';
import { Text } from '@/ui/text';
import { useColors, useIsDesk } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import {
  getLevelText,
  LEVEL_LABELS,
  LEVEL_NAMES,
  parseChangedLevels,
  validateLevelTexts,
  type LevelName,
  type LevelTexts,
} from './level-edits';
import type { LevelsForm } from './use-levels-form';

const INITIAL_ROW_COUNT = 10;
/** In screen heights. Two stay mounted on each side of the visible one, so the focus has a row to move to. */
const WINDOW_SIZE = 5;

interface LevelRowProps extends Pick<LevelsForm, 'editLevels'> {
  view: BinView;
  rowIndex: number;
  texts: LevelTexts | undefined;
  /** The mounted inputs of each column, by row index. */
  inputs: Record<LevelName, Map<number, TextInput | null>>;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, gap: SPACE.xs, borderBottomWidth: 1 },
});

const LevelRow = memo(function LevelRow({
  view: { bin, product },
  rowIndex,
  texts,
  inputs,
  editLevels,
}: LevelRowProps): ReactNode {
  const colors = useColors();
  const isDesk = useIsDesk();
  const changedLevels = parseChangedLevels(bin, texts);
  const error = validateLevelTexts(bin, texts);
  const changedState: CellState = error ? 'invalid' : 'edited';
  return (
    <View style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Row>
        {isDesk && <ShelfTag code={bin.code} />}
        <Column fill>
          <Text variant={isDesk ? 'label' : 'caption'} hasFixedWidth numberOfLines={3}>
            {product.name}
          </Text>
          <Text variant="detail" color="muted" hasFixedWidth>
            {joinDetails(isDesk ? product.sku : bin.code, `${formatQuantity(bin.quantity)} on hand`)}
          </Text>
        </Column>
        {LEVEL_NAMES.map((name) => (
          <NumberCell
            key={name}
            ref={(input) => void inputs[name].set(rowIndex, input)}
            label={`${LEVEL_LABELS[name]} of ${product.name} on ${bin.code}`}
            value={getLevelText(bin, texts, name)}
            state={name in changedLevels ? changedState : 'saved'}
            onChangeText={(text) => editLevels([bin.id], { [name]: text })}
            onMoveFocus={(rowOffset) => inputs[name].get(rowIndex + rowOffset)?.focus()}
          />
        ))}
      </Row>
      {error && (
        <Text variant="detail" color="danger" align="right" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
});

/** A `FlatList`, because `VirtualList` recycles rows on a phone, which would hand the focus to another bin. */
export function LevelGrid({ views, form }: { views: readonly BinView[]; form: LevelsForm }): ReactNode {
  const colors = useColors();
  const [inputs] = useState<LevelRowProps['inputs']>(() => ({ min_level: new Map(), max_level: new Map() }));
  return (
    <Column fill>
      <View style={[styles.row, { backgroundColor: colors.surfaceRaised, borderColor: colors.border }]}>
        <Row>
          <Column fill>
            <Text variant="overline" color="muted">
              Part
            </Text>
          </Column>
          <NumberCellHeading title="Min" />
          <NumberCellHeading title="Max" />
        </Row>
      </View>
      <FlatList
        renderScrollComponent={(props) => <FormScrollView {...props} />}
        data={views}
        keyExtractor={(view) => view.bin.id}
        renderItem={({ item, index }) => (
          <LevelRow
            view={item}
            rowIndex={index}
            texts={form.edits[item.bin.id]}
            inputs={inputs}
            editLevels={form.editLevels}
          />
        )}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={WINDOW_SIZE}
        // Android cannot focus an input in a clipped row.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
      />
    </Column>
  );
}
