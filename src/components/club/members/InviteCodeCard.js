import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { useState } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../../constants/layout';
import { TEXT_STYLES } from '../../../constants/typography';
import { useServices } from '../../../contexts/ServicesContext';
import { formatInvitation } from '../../../domain/club/members';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useInviteCode from '../../../hooks/useInviteCode';
import useThemedStyles from '../../../hooks/useThemedStyles';
import Card from '../../cards/Card';
import FieldRow from '../../forms/FieldRow';
import ConfirmDialog from '../../modals/ConfirmDialog';
import Button from '../../ui/Button';
import Notice from '../../ui/Notice';
import Text from '../../ui/Text';

const InviteCodeCard = ({ club, memberCount }) => {
  const styles = useThemedStyles(buildStyles);
  const { sharing } = useServices();
  const { inviteCode, hasLoadFailed, retryLoad, refreshCode, regenerateCode } = useInviteCode(
    club.id,
    memberCount,
  );
  const [isRegenerating, setIsRegenerating] = useState(false);

  const shareAction = useAsyncAction(async () => {
    // Another admin may have replaced the code since it was loaded.
    const currentCode = await refreshCode();
    await sharing.shareText(formatInvitation(club.name, currentCode));
  });

  if (hasLoadFailed) {
    return (
      <Notice tone="info" action={{ label: 'Retry', onPress: retryLoad }}>
        The invite code needs a connection.
      </Notice>
    );
  }

  return (
    <Card>
      <View>
        <Text variant="label" color="secondaryText">
          Invite code
        </Text>
        {inviteCode ? (
          <Text
            variant="figureLarge"
            selectable
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.code}
          >
            {inviteCode}
          </Text>
        ) : (
          <View accessible role="progressbar" aria-label="Loading" style={styles.placeholder} />
        )}
        <Text variant="caption" color="secondaryText">
          Anyone with this code can join as a member.
        </Text>
      </View>
      {shareAction.errorMessage && <Notice tone="danger">{shareAction.errorMessage}</Notice>}
      <FieldRow>
        <Button
          label="Replace"
          icon={faArrowsRotate}
          variant="outline"
          onPress={() => setIsRegenerating(true)}
        />
        <Button
          label="Share"
          icon={faArrowUpFromBracket}
          isLoading={shareAction.isRunning}
          onPress={shareAction.runAction}
        />
      </FieldRow>
      {isRegenerating && (
        <ConfirmDialog
          title="Replace the invite code?"
          message="The current code stops working. Everyone who has joined stays in the club."
          confirmLabel="Replace code"
          isDestructive={false}
          onConfirm={regenerateCode}
          onClose={() => setIsRegenerating(false)}
        />
      )}
    </Card>
  );
};

const buildStyles = ({ colors }) => ({
  code: { letterSpacing: 4 },
  placeholder: {
    width: 200,
    height: TEXT_STYLES.figureLarge.lineHeight - 2 * SPACING.sm,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.input,
    backgroundColor: colors.muted,
  },
});

export default InviteCodeCard;
