import type { ReactElement } from 'react';

import { LegalDocument } from './LegalDocument';

const SECTIONS = [
  {
    heading: 'No account, no tracking',
    body: 'Stillmile has no account, no server, no advertising and no analytics. It sends nothing about you or your workouts to its developer.',
  },
  {
    heading: 'What is stored on your phone',
    body: 'Your workouts, with their times, speed, incline, distance, calories and heart rate; the devices that you paired; your settings; the number of workouts that you started each week; and whether you have Pro. An iPhone backup, or a transfer to a new phone, may include this data.',
  },
  {
    heading: 'Bluetooth and location',
    body: 'Bluetooth is used only to find and read your treadmill and heart-rate monitor. Android 11 and earlier ask for location permission before any Bluetooth search. Stillmile never reads or stores your location.',
  },
  {
    heading: 'Apple Health and Health Connect',
    body: 'With your permission, Stillmile writes a workout with its distance, calories and heart rate, so that your other health apps can show it. It does this only when you ask, or after you turn on automatic saving. It doesn’t read data from other apps, and never sells health data or uses it for advertising. You can withdraw the permission there at any time.',
  },
  {
    heading: 'Sharing and exports',
    body: 'Stillmile sends a workout elsewhere only when you export it or turn on automatic sync. FIT files include your heart rate and no position. The app or service that you send a workout to handles it under its own privacy policy.',
  },
  {
    heading: 'Backups',
    body: 'Stillmile makes a backup file only when you tap Back up, and you choose where it goes. It holds your workouts, with their heart rate and the identifiers of the devices that recorded them, your workout screens and your settings. It holds nothing about your subscription, connected services or automatic sync. The file isn’t encrypted, so anyone who has it can read it.',
  },
  {
    heading: 'Connection log',
    body: 'While it runs, Stillmile keeps the latest data from your treadmill and heart-rate monitor, to help find faults. The log includes your heart rate, and no dates, device names or addresses. It leaves your phone only when you share it from Devices.',
  },
  {
    heading: 'Lock screen and TV',
    body: 'During a workout, your live numbers can appear on the lock screen and on a connected display, where people nearby can see them.',
  },
  {
    heading: 'Purchases',
    body: 'The App Store or Google Play handles payment. Stillmile asks the store for prices and the state of your subscription, and never sees your name or payment details.',
  },
  {
    heading: 'Deleting your data',
    body: 'A workout stays until you delete it in History. Deleting the app removes its data from your phone. Backups and copies that you exported stay where you sent them until you delete them there.',
  },
];

export function PrivacyScreen(): ReactElement {
  return <LegalDocument title="Privacy policy" sections={SECTIONS} />;
}
