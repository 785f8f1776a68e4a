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
  const closeSheet = (): void => {
    setSearchText('');
    onClose();
  };
  return (
    <Sheet
      title={label}
      isOpen={isOpen}
      onClose={closeSheet}
      isScrollable={false}
    >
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
        data={options.filter(({ label: title, description = '' }) =>
          `${title} ${description}`.toLowerCase().includes(searchTerm),
        )}
        keyExtractor={option => String(option.value)}
        onEndReached={onEndReached}
        initialNumToRender={MAX_OPTIONS_WITHOUT_SEARCH}
        keyboardShouldPersistTaps="handled"
        className="grow-0"
        ListEmptyComponent={
          <Text color="textMuted" className="px-5 py-6 text-center">
            {t('noMatches')}
          </Text>
        }
        renderItem={({ item }) => (
          // The rows have the padding: a list nested in another list ignores `contentContainerStyle`.
          <View className="px-5">
            <ChoiceRow
              title={item.label}
              subtitle={item.description}
              leading={item.leading}
              isSelected={item.value === value}
              onPress={() => {
                closeSheet();
                onChange(item.value);
              }}
            />
          </View>
        )}
      />
    </Sheet>
  );
}

interface SelectTrigger {
  selectedLabel: string | undefined;
  openSheet: () => void;
}

/** A `SelectSheet`, and the control that opens it. */
function Select<Value>({
  renderTrigger,
  ...select
}: SelectProps<Value> & {
  renderTrigger: (trigger: SelectTrigger) => ReactElement;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = select.options.find(
    option => option.value === select.value,
  );
  return (
    <>
      {renderTrigger({
        selectedLabel: selectedOption?.label,
        openSheet: () => setIsOpen(true),
      })}
      <SelectSheet
        {...select}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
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
  return (
    <Select
      label={fieldProps.label}
      options={options}
      value={value}
      onChange={onChange}
      renderTrigger={({ selectedLabel, openSheet }) => (
        <PickerField
          {...fieldProps}
          valueText={selectedLabel}
          icon={ChevronDown}
          onPress={openSheet}
        />
      )}
    />
  );
}

/** A filter chip that shows `valueText`, or else the selected option. */
export function SelectChip<Value>({
  valueText,
  ...select
}: SelectProps<Value> & { valueText?: string }): ReactElement {
  const { t } = useTranslation('components');
  return (
    <Select
      {...select}
      renderTrigger={({ selectedLabel, openSheet }) => {
        const text = valueText ?? selectedLabel ?? select.label;
        return (
          <Chip
            label={text}
            accessibilityLabel={t('labelledValue', {
              label: select.label,
              value: text,
            })}
            trailingIcon={ChevronDown}
            onPress={openSheet}
          />
        );
      }}
    />
  );
}
