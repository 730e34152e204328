import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useStore } from 'zustand';

import type { Handoff, SimulatedDevice } from '../stand-ins/device-state';
import { panelStyles } from './panel-styles';

const VISIBLE_HANDOFF_COUNT = 3;

export function describeHandoff(handoff: Handoff): string {
  switch (handoff.type) {
    case 'url':
      return `${handoff.url.startsWith('tel:') ? 'Dialer' : 'Navigation'}: ${handoff.url}`;
    case 'settings':
      return `System settings: ${handoff.page}`;
    case 'share':
      return `Share sheet: ${handoff.text}`;
    case 'clipboard':
      return `Clipboard: ${handoff.text}`;
    case 'sms':
      return `SMS composer to ${handoff.recipients.join(', ')}: ${handoff.body}`;
  }
}

type Props = { device: SimulatedDevice };

export function HandoffLog({ device }: Props): ReactElement {
  const { handoffs, routeRequests, announcements } = useStore(device);
  const latestHandoffs = handoffs.slice(-VISIBLE_HANDOFF_COUNT).reverse();

  return (
    <View style={panelStyles.group}>
      <Text style={panelStyles.heading}>Hand-offs, latest first</Text>
      {latestHandoffs.length === 0 && <Text style={panelStyles.text}>None yet.</Text>}
      {latestHandoffs.map((handoff, index) => (
        <Text key={index} selectable style={[panelStyles.text, panelStyles.chip]}>
          {describeHandoff(handoff)}
        </Text>
      ))}
      <Text style={panelStyles.text}>Routing requests: {routeRequests.length}</Text>
      <Text style={panelStyles.text}>Screen reader announcements: {announcements.length}</Text>
    </View>
  );
}
