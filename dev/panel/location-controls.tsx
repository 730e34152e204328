import { useState, type ReactElement } from 'react';
import { Text, TextInput } from 'react-native';
import { useStore } from 'zustand';

import { LOCATION_ACCESS_VALUES, type LocationAccess } from '@/services/types';
import { measurementSchema, STORED_VALUES } from '@/stores/stored-values';

import { SAMPLE_POSITIONS } from '../samples';
import type { DeviceSetup, SimulatedDevice } from '../stand-ins/device-state';
import type { Fault } from '../stand-ins/faults';
import { omitKey } from '../stand-ins/storage-stand-in';
import { Choice, createOptions } from './controls';
import { panelStyles } from './panel-styles';

const NUMBER_PATTERN = /-?\d+(?:[.,]\d+)?/g;

type Props = { device: SimulatedDevice; onRestart: () => void };

export function LocationControls({ device, onRestart }: Props): ReactElement {
  const state = useStore(device);
  const [isTypedPositionInvalid, setIsTypedPositionInvalid] = useState(false);

  /** The app reuses its fix for two minutes, unless the system has a newer one. */
  function changeMeasurement(change: Partial<DeviceSetup>): void {
    const isSensorWorking = state.faults.getCurrentPosition === undefined;
    device.setState(
      isSensorWorking ? { ...change, cachedPositionAgeS: state.positionAgeS } : change,
    );
  }

  function restartWithoutFix(change: Partial<DeviceSetup>): void {
    const settingsStorage = omitKey(state.settingsStorage, STORED_VALUES.lastFix.key);
    device.setState({ ...change, settingsStorage });
    onRestart();
  }

  function changeAge(ageS: number): void {
    restartWithoutFix({ positionAgeS: ageS, cachedPositionAgeS: ageS === 0 ? null : ageS });
  }

  function changeSensorFault(fault: Fault | undefined): void {
    const faults = { ...state.faults, getCurrentPosition: fault, watchPosition: fault };
    if (fault === undefined) device.setState({ faults });
    else restartWithoutFix({ faults, cachedPositionAgeS: state.positionAgeS || null });
  }

  /** A permission changes in system settings, so the app leaves the foreground and returns. */
  function changeAccess(access: LocationAccess): void {
    device.setState({ access, isForeground: false });
    setTimeout(() => device.setState({ isForeground: true }));
  }

  function applyTypedPosition(text: string): void {
    const [lat, lon] = (text.match(NUMBER_PATTERN) ?? []).map((part) =>
      Number(part.replace(',', '.')),
    );
    const { data: position } = measurementSchema.omit({ accuracyM: true }).safeParse({ lat, lon });
    setIsTypedPositionInvalid(text !== '' && !position);
    if (position) changeMeasurement({ position });
  }

  return (
    <>
      <Choice
        label="Position"
        options={SAMPLE_POSITIONS}
        value={state.position}
        onChange={(position) => changeMeasurement({ position })}
      />
      <TextInput
        aria-label="Typed position"
        placeholder="Or type: 45.4642, 9.19"
        placeholderTextColor="#62626b"
        onChangeText={applyTypedPosition}
        style={panelStyles.input}
      />
      {isTypedPositionInvalid && (
        <Text style={panelStyles.text}>Expected latitude (±90), then longitude (±180).</Text>
      )}
      <Choice
        label="Accuracy (restarts the app)"
        options={{ '12 m': 12, '2 km': 2000, '5 km': 5000, missing: null }}
        value={state.accuracyM}
        onChange={(accuracyM) => restartWithoutFix({ accuracyM })}
      />
      <Choice
        label="Age (restarts the app)"
        options={{ now: 0, '14 min': 840, '1 day': 86_400 }}
        value={state.positionAgeS}
        onChange={changeAge}
      />
      <Choice<Fault | undefined>
        label="GPS (a fault restarts the app)"
        options={{ works: undefined, fails: 'reject', hangs: 'hang' }}
        value={state.faults.getCurrentPosition}
        onChange={changeSensorFault}
      />
      <Choice
        label="Permission"
        options={createOptions(LOCATION_ACCESS_VALUES)}
        value={state.access}
        onChange={changeAccess}
      />
      <Choice<LocationAccess>
        label="Answer to the permission prompt"
        options={createOptions(['precise', 'approximate', 'denied', 'blocked'])}
        value={state.promptAnswer}
        onChange={(promptAnswer) => device.setState({ promptAnswer })}
      />
    </>
  );
}
