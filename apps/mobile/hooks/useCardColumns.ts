import { useWindowDimensions } from 'react-native';

const TWO_COLUMNS_FROM = 900;

export const useCardColumns = (): number =>
  useWindowDimensions().width >= TWO_COLUMNS_FROM ? 2 : 1;
