import { Tabs } from 'expo-router/js-tabs';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import MapIcon from 'lucide-react-native/icons/map';
import Radar from 'lucide-react-native/icons/radar';
import Settings from 'lucide-react-native/icons/settings';

import { createTabOptions, TabBar } from '../../features/shell/tab-bar';
import { renderScreenLayout } from '../../providers/screen-visibility';

export default function TabLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="(map)" options={createTabOptions('Map', MapIcon)} />
      <Tabs.Screen name="traffic" options={createTabOptions('Traffic', Radar)} />
      <Tabs.Screen name="preflight" options={createTabOptions('Preflight', ClipboardCheck)} />
      <Tabs.Screen name="weather" options={createTabOptions('Weather', CloudSun)} />
      <Tabs.Screen name="settings" options={createTabOptions('Settings', Settings)} />
    </Tabs>
  );
}
