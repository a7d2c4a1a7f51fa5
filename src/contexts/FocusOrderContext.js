// Lets the keyboard's Next key move between the text inputs of one form.
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

const FocusOrderContext = createContext(null);

export const FocusOrderProvider = ({ children }) => {
  const [inputRefs] = useState(() => new Set());

  return <FocusOrderContext value={inputRefs}>{children}</FocusOrderContext>;
};

/** Attach `inputRef` to a text input. Inputs follow each other in mount order. */
export const useFocusOrder = () => {
  const inputRefs = useContext(FocusOrderContext);
  const inputRef = useRef(null);

  useEffect(() => {
    inputRefs.add(inputRef);
    return () => inputRefs.delete(inputRef);
  }, [inputRefs]);

  const focusNextInput = () => {
    const orderedRefs = [...inputRefs];
    const nextInput = orderedRefs[orderedRefs.indexOf(inputRef) + 1]?.current;
    if (nextInput) nextInput.focus();
    else Keyboard.dismiss();
  };

  return { inputRef, focusNextInput };
};
