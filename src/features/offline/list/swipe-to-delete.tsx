import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, RADIUS, Text, Touchable, useTheme } from '../../../ui';

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

/** A swipe to the left reveals Delete beside a card. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function renderAction({ close }: SwipeableMethods) {
    function handlePress(): void {
      close();
      onDelete();
    }
    return (
      <View aria-hidden={!isOpen}>
        <Touchable
          tabIndex={isOpen ? 0 : -1}
          onPress={handlePress}
          style={[styles.action, { backgroundColor: colors.warningFill }]}
        >
          <Icon icon={Trash} color="onWarningFill" />
          <Text variant="caption" weight="semibold" color="onWarningFill">
            Delete
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <Swipeable
      overshootFriction={8}
      renderRightActions={(_progress, _translation, methods) => renderAction(methods)}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADIUS.card },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 4,
    marginLeft: 8,
    paddingHorizontal: 20,
    borderRadius: RADIUS.card,
  },
});
