import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabScreen } from '@/components/app/TabScreen';
import { NetworkPanel } from '@/components/friends/NetworkPanel';
import { MatchesPanel } from '@/components/matches/MatchesPanel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFriendsBadge } from '@/hooks/friends/useFriendsBadge';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/theme';

export default function FriendsScreen(): ReactNode {
  const params = useLocalSearchParams<{ section?: string }>();
  const section = params.section === 'network' ? 'network' : 'matches';
  const badge = useFriendsBadge();
  const networkLabel = translate('friends.sections.network');

  return (
    <TabScreen title={translate('common.tabs.friends')}>
      <View style={styles.sections}>
        <SegmentedControl
          label={translate('common.tabs.friends')}
          options={[
            { value: 'matches', label: translate('friends.sections.matches') },
            { value: 'network', label: badge === undefined ? networkLabel : `${networkLabel} (${badge})` },
          ]}
          value={section}
          onChange={(value) => router.setParams({ section: value })}
        />
      </View>
      {section === 'network' ? <NetworkPanel /> : <MatchesPanel />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.screen },
});
