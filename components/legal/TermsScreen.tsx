import type { ReactElement } from 'react';

import { TRIAL_DURATION_DAYS } from '@/lib/billing/BillingService';
import { FREE_STARTS_PER_WEEK } from '@/lib/billing/startLimit';

import { LegalDocument } from './LegalDocument';

const SECTIONS = [
  {
    heading: 'What Stillmile does',
    body: 'Stillmile records and shows what your treadmill and heart-rate monitor report. It never controls the treadmill: pausing or finishing a workout doesn’t stop the belt. What it can record depends on your treadmill and its Bluetooth FTMS support, so try it for free before you subscribe.',
  },
  {
    heading: 'Your health',
    body: 'Stillmile is not a medical device and gives no medical advice. Its numbers are only as accurate as the devices that send them. Follow your treadmill’s safety instructions, and stop if you feel unwell.',
  },
  {
    heading: 'The free plan',
    body: `You can start ${FREE_STARTS_PER_WEEK} workouts a week. The week begins on Monday at 00:00, local time. A start counts when recording begins, even if you discard the workout.`,
  },
  {
    heading: 'Stillmile Pro',
    body: 'Pro is a monthly or annual subscription, charged to your App Store or Google Play account at the price shown before you confirm. It renews automatically until you cancel. To avoid the next charge, cancel at least 24 hours before the period ends, with Manage subscription in Settings. Deleting the app doesn’t cancel it. The store handles refund requests.',
  },
  {
    heading: 'The free trial',
    body: `The store decides whether you’re eligible for the ${TRIAL_DURATION_DAYS}-day trial. It becomes a paid subscription unless you cancel at least 24 hours before it ends.`,
  },
  {
    heading: 'If Pro ends',
    body: 'Your history, backups and single-workout exports stay available. Your custom screens, zones, lap distance and background are kept, and come back when you subscribe again.',
  },
  {
    heading: 'Your workouts',
    body: 'Your workouts belong to you. Stillmile has no copy of them outside your phone and can’t recover them, so back them up in Settings and keep the file somewhere safe.',
  },
  {
    heading: 'The store’s terms',
    body: 'The terms of the store that you installed Stillmile from also apply: Apple’s Licensed Application End User License Agreement, or the Google Play Terms of Service.',
  },
];

export function TermsScreen(): ReactElement {
  return <LegalDocument title="Terms of use" sections={SECTIONS} />;
}
