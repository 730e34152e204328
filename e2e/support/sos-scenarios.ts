import { SAMPLE_CONTACTS } from '../../dev/samples';
import { defineScenario as define, type Scenario } from './scenario';

const TWO_CONTACTS = { stored: { contacts: SAMPLE_CONTACTS.slice(0, 2) } };

const openSos = (app) => app.tap(app.text.sos.action);
const sendSos = (app) =>
  app.tap(app.text.sos.action, app.text.sos.send_other.replace('{{count}}', '2'));
const openContacts = (app) => app.tap(app.text.contacts.title);
const openForm = (app) => app.tap(app.text.contacts.title, app.text.contacts.add);
const openPicker = (app) =>
  app.tap(app.text.contacts.title, app.text.contacts.add, app.text.picker.open);
const shareLocation = (app) => app.tap(app.text.share.action);

function fillForm(name, phone, getButtonName = undefined) {
  return async (app) => {
    await openForm(app);
    await app.fillContact(name, phone);
    if (getButtonName) await app.tap(getButtonName(app.text));
  };
}

function openSettings(getButtonNames = () => []) {
  return (app) => app.tap(app.text.settings.title, ...getButtonNames(app.text));
}

const getSave = (text) => text.contactForm.save;

export const SOS_SCENARIOS: Scenario[] = [
  define('sos', (text) => text.sosMessage.currentPosition, TWO_CONTACTS, openSos),
  define(
    'sos-locating',
    (text) => text.sos.locatingHint,
    { ...TWO_CONTACTS, cachedPositionAgeS: 86_400, faults: { getCurrentPosition: 'hang' } },
    openSos,
  ),
  define(
    'sos-no-position',
    (text) => text.sos.noPosition,
    { ...TWO_CONTACTS, access: 'switchedOff' },
    openSos,
  ),
  ...['sent', 'cancelled', 'unknown', 'unavailable'].map((smsOutcome) =>
    define(
      `sos-${smsOutcome}`,
      (text) => text.sos.results[smsOutcome].body,
      { ...TWO_CONTACTS, smsOutcome },
      sendSos,
    ),
  ),
  define(
    'sos-failed',
    (text) => text.sos.results.failed.title,
    { ...TWO_CONTACTS, faults: { openComposer: 'reject' } },
    sendSos,
  ),
  define(
    'sos-follow-up',
    (text) => text.sos.followUp.title,
    { ...TWO_CONTACTS, faults: { getCurrentPosition: 'hang' } },
    async (app) => {
      await sendSos(app);
      await app.changeDevice({ faults: {} });
    },
  ),
  define('sos-no-contacts', (text) => text.contacts.emptyForSos.title, {}, openSos),
  define(
    'sos-unreadable',
    (text) => text.contacts.unreadable.body,
    { faults: { readSecureStorage: 'reject' } },
    openSos,
  ),
  define(
    'share-waiting',
    (text) => text.share.waitBody,
    { faults: { requestAccess: 'hang' } },
    shareLocation,
  ),
  define(
    'share-failure',
    (text) => text.handoff.share.title,
    { faults: { shareText: 'reject' } },
    shareLocation,
  ),

  define('contacts-empty', (text) => text.contacts.empty.title, {}, openContacts),
  define(
    'contacts-full',
    (text) => text.contacts.full,
    { stored: { contacts: SAMPLE_CONTACTS } },
    openContacts,
  ),
  define(
    'contacts-deletion',
    (text) => text.contacts.deletion.body,
    TWO_CONTACTS,
    (app) =>
      app.tap(app.text.contacts.title, app.text.contacts.deleteName.replace('{{name}}', 'Anna')),
  ),
  define(
    'contacts-saved',
    (text) => text.toast.contactSaved,
    {},
    fillForm('Anna', '3331234567', getSave),
  ),
  define('form-empty', (text) => text.contactForm.errors.nameEmpty, {}, fillForm('', '', getSave)),
  define(
    'form-duplicate',
    (text) => text.contactForm.errors.phoneDuplicate,
    TWO_CONTACTS,
    fillForm('Anna', '333 123 4567', getSave),
  ),
  define('form-landline', (text) => text.phone.landlineNote, {}, fillForm('Nonna', '02 12345678')),
  define(
    'form-two-readings',
    (text) => text.contactForm.errors.phoneAmbiguous,
    { regionCode: 'DE' },
    fillForm('Jonas', '0171 2345678', getSave),
  ),
  define(
    'form-save-failure',
    (text) => text.contactForm.saveFailed,
    { faults: { writeSecureStorage: 'reject' } },
    fillForm('Anna', '3331234567', getSave),
  ),
  define(
    'form-discard',
    (text) => text.contactForm.discard.title,
    {},
    fillForm('Anna', '333', (text) => text.common.back),
  ),
  define(
    'picker-several-numbers',
    (text) => text.picker.choice.title,
    { pickerOutcome: 'severalNumbers' },
    openPicker,
  ),
  define(
    'picker-no-number',
    (text) => text.picker.noNumber,
    { pickerOutcome: 'noNumber' },
    openPicker,
  ),
  define('picker-denied', (text) => text.picker.denied, { pickerOutcome: 'denied' }, openPicker),

  define(
    'settings',
    (text) => text.settings.route.body,
    { access: 'precise', stored: { ...TWO_CONTACTS.stored, trackingEnabled: true } },
    openSettings(),
  ),
  define(
    'settings-no-routing',
    (text) => text.settings.route.noService,
    { hasRoutingService: false },
    openSettings(),
  ),
  define(
    'language',
    (text) => text.language.note,
    {},
    openSettings((text) => [text.language.title]),
  ),
  define(
    'appearance',
    (text) => text.common.followsPhone,
    {},
    openSettings((text) => [text.appearance.title]),
  ),
  define(
    'terms',
    (text) => text.terms.sections.medical.title,
    {},
    openSettings((text) => [text.settings.terms]),
  ),
  define(
    'catalog',
    (text) => text.catalog.sizeHint,
    {},
    openSettings((text) => [text.catalog.title]),
  ),
  define(
    'delete-data',
    (text) => text.deleteData.confirmation.title,
    {},
    openSettings((text) => [text.deleteData.action]),
  ),
  define(
    'delete-data-failure',
    (text) => text.deleteData.failure.title,
    { faults: { removeSecureStorage: 'reject' } },
    openSettings((text) => [text.deleteData.action, text.deleteData.confirmation.action]),
  ),
];
