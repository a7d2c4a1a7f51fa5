import { lightFormat } from 'date-fns/lightFormat';

const InlinePicker = ({ mode, value, isDark, onChange }) => {
  const parts = { date: lightFormat(value, 'yyyy-MM-dd'), time: lightFormat(value, 'HH:mm') };

  const handleChange = ({ target }) => {
    const { date, time } = { ...parts, [mode]: target.value };
    if (target.value) onChange(new Date(`${date}T${time}`));
  };

  return (
    <input
      type={mode}
      aria-label="Picker"
      defaultValue={parts[mode]}
      style={{ padding: 12, fontSize: 20, colorScheme: isDark ? 'dark' : 'light' }}
      onChange={handleChange}
    />
  );
};

const datePicker = { InlinePicker };

export default datePicker;
