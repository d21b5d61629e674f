import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { TFunction } from 'i18next';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';
import { matchesSearch } from '../utils/text';
import { CheckboxRow } from './CheckboxRow';
import { Divider } from './Divider';
import { ListGroup } from './ListGroup';
import { NoResults } from './NoResults';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 13;
const INITIAL_ROW_COUNT = 16;
const RENDERED_VIEWPORT_COUNT = 5;

export type SelectValue = string | number;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

export type SelectionProps<Value> = { options: readonly SelectOption<Value>[] } & (
  | { multiple?: false; value: Value | null | undefined; onChange: (value: Value) => void }
  | { multiple: true; value: readonly Value[]; onChange: (values: Value[]) => void }
);

type SelectSheetProps<Value> = SelectionProps<Value> & {
  visible: boolean;
  onClose: () => void;
  title: string;
};

/** A single choice closes the sheet; multiple choices apply as they are made. */
export function SelectSheet<Value extends SelectValue>(
  props: SelectSheetProps<Value>,
): ReactElement {
  const { t } = useTranslation();
  const isSearchable = props.options.length >= MIN_SEARCHABLE_OPTION_COUNT;

  return (
    <Sheet
      visible={props.visible}
      onClose={props.onClose}
      title={props.title}
      subtitle={props.multiple ? t('form.selectedCount', { count: props.value.length }) : undefined}
      closeLabel={props.multiple ? t('actions.done') : undefined}
      fullHeight={isSearchable}
      scroll={!isSearchable}
    >
      {isSearchable ? (
        <SearchableOptionList {...props} />
      ) : (
        <ListGroup plain>
          {renderSelectAllRow(props, t)}
          {props.options.map((option) => renderOptionRow(props, option))}
        </ListGroup>
      )}
    </Sheet>
  );
}

function SearchableOptionList<Value extends SelectValue>(
  props: SelectSheetProps<Value>,
): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const [query, setQuery] = useState('');
  const selectAllRow = query === '' && renderSelectAllRow(props, t);

  return (
    <>
      <View style={styles.search}>
        <SearchField value={query} onChangeText={setQuery} />
      </View>
      <BottomSheetFlatList<SelectOption<Value>>
        data={props.options.filter((option) => matchesSearch(option.label, query))}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOptionRow(props, item)}
        ListHeaderComponent={
          selectAllRow ? (
            <>
              {selectAllRow}
              <Divider />
            </>
          ) : null
        }
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<NoResults compact />}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDERED_VIEWPORT_COUNT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      />
    </>
  );
}

function renderSelectAllRow<Value>(props: SelectSheetProps<Value>, t: TFunction): ReactNode {
  if (!props.multiple || props.options.length <= 2) return null;
  return (
    <CheckboxRow
      title={t('form.selectAll')}
      checked={props.value.length === props.options.length}
      onChange={(isChecked) =>
        props.onChange(isChecked ? props.options.map((option) => option.value) : [])
      }
    />
  );
}

function renderOptionRow<Value extends SelectValue>(
  props: SelectSheetProps<Value>,
  { value, label, description, leading }: SelectOption<Value>,
): ReactElement {
  function selectOption(isChecked: boolean): void {
    if (props.multiple) {
      props.onChange(
        isChecked ? [...props.value, value] : props.value.filter((other) => other !== value),
      );
    } else {
      props.onChange(value);
      props.onClose();
    }
  }

  return (
    <CheckboxRow
      key={value}
      role={props.multiple ? 'checkbox' : 'radio'}
      title={label}
      subtitle={description}
      leading={leading}
      checked={props.multiple ? props.value.includes(value) : props.value === value}
      onChange={selectOption}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: spacing.xs, paddingBottom: spacing.md, paddingHorizontal: spacing.lg },
});
