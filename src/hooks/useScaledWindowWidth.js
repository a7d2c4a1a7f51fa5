import { useWindowDimensions } from 'react-native';

/** Returns the window width divided by the text scale, as large text needs a narrow layout too. */
const useScaledWindowWidth = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
};

export default useScaledWindowWidth;
