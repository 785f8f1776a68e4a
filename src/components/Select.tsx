import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Chip } from './Chip';
import { PickerField, type FieldProps } from './Field';
import { ChoiceRow } from './Row';
import { SearchField } from './SearchField';
import { Sheet, type SheetControlProps } from './Sheet';
import { Text } from './Text';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface SelectProps<Value> {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Loads further options. */
  onEndReached?: () => void;
}

/** A list of options in a sheet, with search when it is long. */
export function SelectSheet<Value>({
  label,
  options,
  value,
  onChange,
  onEndReached,
  isOpen,
  onClose,
}: SelectProps<Value> & SheetControlProps): ReactElement {
  const { t } = useTranslation('components');
  const [searchText, setSearchText] = useState('');
  const searchTerm = searchText.trim().toLowerCase();
  const close = (): void => {
    setSearchText('');
    onClose();
  };
  return (
    <Sheet title={label} isOpen={isOpen} onClose={close} isScrollable={false}>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <View className="px-5 pb-2">
          <SearchField
            label={t('search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <FlatList
        data={options.filter(option =>
          option.label.toLowerCase().includes(searchTerm),
        )}
        keyExtractor={option => String(option.value)}
        onEndReached={onEndReached}
        initialNumToRender={MAX_OPTIONS_WITHOUT_SEARCH}
        keyboardShouldPersistTaps="handled"
        className="grow-0"
        contentContainerClassName="px-5"
        ListEmptyComponent={
          <Text color="textMuted" className="py-6 text-center">
            {t('noMatches')}
          </Text>
        }
        renderItem={({ item }) => (
          <ChoiceRow
            title={item.label}
            subtitle={item.description}
            leading={item.leading}
            isSelected={item.value === value}
            onPress={() => {
              close();
              onChange(item.value);
            }}
          />
        )}
      />
    </Sheet>
  );
}

function findLabel<Value>({
  options,
  value,
}: SelectProps<Value>): string | undefined {
  return options.find(option => option.value === value)?.label;
}

interface SelectFieldProps<Value>
  extends Omit<SelectProps<Value>, 'onEndReached'>, FieldProps {
  placeholder?: string;
  isDisabled?: boolean;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const select = { label: fieldProps.label, options, value, onChange };
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={findLabel(select)}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        {...select}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** A filter chip that shows `valueText`, or else the selected option. */
export function SelectChip<Value>({
  valueText,
  ...select
}: SelectProps<Value> & { valueText?: string }): ReactElement {
  const { t } = useTranslation('components');
  const [isOpen, setIsOpen] = useState(false);
  const text = valueText ?? findLabel(select) ?? select.label;
  return (
    <>
      <Chip
        label={text}
        accessibilityLabel={t('labelledValue', {
          label: select.label,
          value: text,
        })}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        {...select}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
