// RNEUI's types import these from the old, single icon package, which we do not install.
declare module 'react-native-vector-icons/Icon' {
  import type {TextProps} from 'react-native';

  export type IconProps = TextProps & {name: string; size?: number; color?: string};
  export type IconButtonProps = IconProps;
}
