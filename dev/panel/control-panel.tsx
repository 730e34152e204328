import type { ReactElement } from 'react';
import { ScrollView, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { SMS_RESULTS } from '@/services/types';
import { STORED_VALUES } from '@/stores/stored-values';

import { resetDevice } from '../persistent-device';
import { SAMPLE_CONTACTS, SAMPLE_PICK_RESULTS } from '../samples';
import type { DeviceSetup, SimulatedDevice } from '../stand-ins/device-state';
import { FAULTS, OPERATIONS, type Fault } from '../stand-ins/faults';
import { createStorageContents } from '../stand-ins/storage-stand-in';
import { Chip, Choice, createOptions } from './controls';
import { HandoffLog } from './handoff-log';
import { LocationControls } from './location-controls';
import { panelStyles } from './panel-styles';

const YES_NO = { yes: true, no: false };
const PICKER_OUTCOMES = Object.keys(SAMPLE_PICK_RESULTS) as DeviceSetup['pickerOutcome'][];

type Props = { device: SimulatedDevice; onRestart: () => void };

export function ControlPanel({ device, onRestart }: Props): ReactElement {
  const state = useStore(device);

  function restartWith(change: Partial<DeviceSetup>): void {
    device.setState(change);
    onRestart();
  }

  function restartWithStoredValues(values: Parameters<typeof createStorageContents>[0]): void {
    const { settingsStorage, secureStorage } = createStorageContents(values);
    restartWith({
      settingsStorage: { ...state.settingsStorage, ...settingsStorage },
      secureStorage: { ...state.secureStorage, ...secureStorage },
    });
  }

  function renderChoice<Name extends keyof DeviceSetup>(
    label: string,
    name: Name,
    options: Record<string, DeviceSetup[Name]>,
    applyChange: (change: Partial<DeviceSetup>) => void = device.setState,
  ): ReactElement {
    const value: DeviceSetup[Name] = state[name];
    return (
      <Choice
        label={label}
        options={options}
        value={value}
        onChange={(option) => applyChange({ [name]: option })}
      />
    );
  }

  return (
    <ScrollView contentContainerStyle={{ gap: 10, padding: 20 }}>
      <Text style={panelStyles.title}>Simulated phone</Text>
      <View style={panelStyles.row}>
        <Chip label="Restart app" onPress={onRestart} />
        <Chip
          label="Reset everything"
          onPress={() => {
            resetDevice(device);
            onRestart();
          }}
        />
        <Chip
          label="Load 2 samples"
          onPress={() => restartWithStoredValues({ contacts: SAMPLE_CONTACTS.slice(0, 2) })}
        />
        <Chip
          label="Load 5 samples"
          onPress={() => restartWithStoredValues({ contacts: SAMPLE_CONTACTS })}
        />
        <Chip
          label="Outdate consent"
          onPress={() => restartWithStoredValues({ termsAcceptedVersion: '0' })}
        />
        <Chip
          label="Corrupt keychain"
          onPress={() => restartWith({ secureStorage: { [STORED_VALUES.contacts.key]: '{' } })}
        />
        <Chip label="Clear faults" onPress={() => device.setState({ faults: {} })} />
      </View>
      <HandoffLog device={device} />

      <Text style={panelStyles.heading}>Location</Text>
      <LocationControls device={device} onRestart={onRestart} />

      <Text style={panelStyles.heading}>Phone</Text>
      {renderChoice('Online', 'isOnline', YES_NO)}
      {renderChoice('In the foreground', 'isForeground', YES_NO)}
      {renderChoice('SMS outcome', 'smsOutcome', createOptions([...SMS_RESULTS, 'unavailable']))}
      {renderChoice('Picker outcome', 'pickerOutcome', createOptions(PICKER_OUTCOMES))}
      {renderChoice('Crash at launch', 'shouldCrash', YES_NO, restartWith)}
      {renderChoice('Text size', 'fontScale', { '100%': 1, '130%': 1.3, '200%': 2 })}
      {renderChoice('Routing service (restarts the app)', 'hasRoutingService', YES_NO, restartWith)}
      {renderChoice(
        'System language (restarts the app)',
        'languageCode',
        createOptions(['en', 'it', 'de', 'fr']),
        restartWith,
      )}
      {renderChoice(
        'Region (restarts the app)',
        'regionCode',
        createOptions(['IT', 'DE', 'FR', 'US']),
        restartWith,
      )}

      <Text style={panelStyles.heading}>Faults</Text>
      {OPERATIONS.map((operation) => (
        <Choice<Fault | undefined>
          key={operation}
          label={operation}
          options={{ none: undefined, ...createOptions(FAULTS) }}
          value={state.faults[operation]}
          onChange={(fault) => device.setState({ faults: { ...state.faults, [operation]: fault } })}
        />
      ))}
    </ScrollView>
  );
}
