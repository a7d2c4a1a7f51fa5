import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import ChecklistItemInput from './ChecklistItemInput';
import ChecklistItemList from './ChecklistItemList';
import CopyTemplateSheet from './CopyTemplateSheet';
import useChecklistItems from '../../hooks/useChecklistItems';
import Header from '../layout/Header';
import Screen from '../layout/Screen';
import MenuButton from '../modals/MenuButton';
import EmptyView from '../ui/EmptyView';

/** The screen of the checklist of `parent`, which is `{eventId}` or `{templateId}`. */
const ChecklistEditor = ({ parent, title, subtitle, menuItems, toolbar }) => {
  const items = useChecklistItems(parent);
  const [isCopying, setIsCopying] = useState(false);
  const listRef = useRef(null);
  const hasAddedItemRef = useRef(false);
  const copyAction = { icon: faCopy, onPress: () => setIsCopying(true) };

  const handleAdded = () => {
    hasAddedItemRef.current = true;
  };

  const scrollToAddedItem = (_, contentHeight) => {
    if (hasAddedItemRef.current) listRef.current.scrollToOffset({ offset: contentHeight });
    hasAddedItemRef.current = false;
  };

  const menuButton = (
    <MenuButton
      title={title}
      items={[{ title: 'Copy from a template', ...copyAction }, ...menuItems]}
    />
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen
        header={<Header title={title} subtitle={subtitle} actions={menuButton} />}
        footer={<ChecklistItemInput parent={parent} onAdded={handleAdded} />}
      >
        {toolbar}
        <ChecklistItemList
          ref={listRef}
          items={items}
          ListEmptyComponent={
            <View style={styles.fill}>
              <EmptyView
                icon={faListCheck}
                title="Nothing on the list"
                message="Add your first item below, or start from a ready-made list."
                action={{ label: 'Copy from a template', ...copyAction }}
              />
            </View>
          }
          onContentSizeChange={scrollToAddedItem}
        />
        {isCopying && <CopyTemplateSheet parent={parent} onClose={() => setIsCopying(false)} />}
      </Screen>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default ChecklistEditor;
