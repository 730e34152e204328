export const EMERGENCY_NUMBER = '112';

export const OTHER_HELP_NUMBERS = [
  { id: 'ambulance', phoneNumber: '118' },
  { id: 'nonUrgent', phoneNumber: '116117' },
  { id: 'deaf', phoneNumber: '800 800 112' },
] as const;
