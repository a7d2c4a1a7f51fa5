import Sheet from './Sheet';
import RowGroup from '../cards/RowGroup';
import ListRow from '../ui/ListRow';

/** `items` are ListRow props; falsy items are skipped. `onClose` runs before an item's `onPress`. */
const MenuSheet = ({ title, items, onClose }) => (
  <Sheet title={title} onClose={onClose}>
    <RowGroup>
      {items.filter(Boolean).map(({ onPress, ...rowProps }, index) => (
        <ListRow
          key={index}
          {...rowProps}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </RowGroup>
  </Sheet>
);

export default MenuSheet;
