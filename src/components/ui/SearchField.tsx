import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

/** The search bar of a StackScreen's toolbar. */
export function SearchField(props: SearchFieldProps) {
  return (
    <TextField
      icon="search-outline"
      role="searchbox"
      placeholder={props.label}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={100}
      className="px-4 pb-3"
      {...props}
    />
  );
}
