import { FormProvider } from 'react-hook-form';

import { FocusOrderProvider } from '../../contexts/FocusOrderContext';

/** Connects the fields in `children` to `form`, the result of `useForm`. */
const Form = ({ form, children }) => (
  <FormProvider {...form}>
    <FocusOrderProvider>{children}</FocusOrderProvider>
  </FormProvider>
);

export default Form;
