import Search from 'lucide-react-native/icons/search';
import type { ComponentProps, ReactElement } from 'react';
import { TextField } from './TextField';

type SearchFieldProps = Pick<
  ComponentProps<typeof TextField>,
  'label' | 'value' | 'onChangeText' | 'variant'
>;

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <TextField
      icon={Search}
      isLabelHidden
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      returnKeyType="search"
      {...props}
    />
  );
}
