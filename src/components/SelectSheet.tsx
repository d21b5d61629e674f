import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '../utils/text';
import { CheckboxRow } from './CheckboxRow';
import { ListGroup } from './ListGroup';
import { NoResults } from './NoResults';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 13;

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
    >
      <OptionList {...props} isSearchable={isSearchable} />
    </Sheet>
  );
}

function OptionList<Value extends SelectValue>(
  props: SelectSheetProps<Value> & { isSearchable: boolean },
): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingOptions = props.options.filter((option) => matchesSearch(option.label, query));

  function selectOption(value: Value, isChecked: boolean): void {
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
    <>
      {props.isSearchable && <SearchField value={query} onChangeText={setQuery} />}
      {matchingOptions.length === 0 && <NoResults compact />}
      <ListGroup plain>
        {props.multiple && query === '' && props.options.length > 2 && (
          <CheckboxRow
            title={t('form.selectAll')}
            checked={props.value.length === props.options.length}
            onChange={(isChecked) =>
              props.onChange(isChecked ? props.options.map((option) => option.value) : [])
            }
          />
        )}
        {matchingOptions.map(({ value, label, description, leading }) => (
          <CheckboxRow
            key={value}
            role={props.multiple ? 'checkbox' : 'radio'}
            title={label}
            subtitle={description}
            leading={leading}
            checked={props.multiple ? props.value.includes(value) : props.value === value}
            onChange={(isChecked) => selectOption(value, isChecked)}
          />
        ))}
      </ListGroup>
    </>
  );
}
