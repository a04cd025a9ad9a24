import { createStore } from 'zustand/vanilla';

import { INACTIVE_ENTITLEMENT } from './BillingService';
import { createStoreBillingService } from './createStoreBillingService';

const ANNUAL_OFFER = { productId: 'stillmile.pro.annual', offerToken: 'annual', price: '29,99 €', trialPeriod: null };
const MONTHLY_OFFER = { productId: 'stillmile.pro.monthly', offerToken: 'monthly', price: '3,99 €', trialPeriod: null };
const PLAY_PURCHASE = {
  productId: ANNUAL_OFFER.productId,
  purchaseToken: 'token',
  isPending: false,
  isAcknowledged: false,
  isTrial: false,
  expiresAt: null,
};
const PENDING_PURCHASE = { ...PLAY_PURCHASE, isPending: true };
const PLAY_ENTITLEMENT = { active: true, plan: 'annual', trial: false, expiresAt: null };

let store;
let network;
let billing;

beforeEach(() => {
  store = {
    getOffers: jest.fn().mockResolvedValue([MONTHLY_OFFER, ANNUAL_OFFER]),
    getPurchases: jest.fn().mockResolvedValue([]),
    purchaseOffer: jest.fn().mockResolvedValue({ status: 'completed', purchases: [PLAY_PURCHASE] }),
    acknowledgePurchase: jest.fn().mockResolvedValue(),
    syncPurchases: jest.fn().mockResolvedValue(true),
  };
  network = createStore(() => ({ isOnline: true }));
  billing = createStoreBillingService(store, network);
});

afterEach(() => jest.restoreAllMocks());

test.each(['P1W', 'P7D'])('advertises and purchases the offer with trialPeriod %s', async (trialPeriod) => {
  const trialOffer = { ...ANNUAL_OFFER, offerToken: 'trial', trialPeriod };
  store.getOffers.mockResolvedValue([MONTHLY_OFFER, ANNUAL_OFFER, trialOffer]);
  expect(await billing.getPlans()).toEqual([
    { id: 'annual', price: '29,99 €', trialEligible: true },
    { id: 'monthly', price: '3,99 €', trialEligible: false },
  ]);
  await billing.purchase('annual');
  expect(store.purchaseOffer).toHaveBeenCalledWith(ANNUAL_OFFER.productId, 'trial');
});

test('omits an unknown product and a trial of another length', async () => {
  store.getOffers.mockResolvedValue([{ ...MONTHLY_OFFER, trialPeriod: 'P3D' }]);
  expect(await billing.getPlans()).toEqual([{ id: 'monthly', price: '3,99 €', trialEligible: false }]);
  await expect(billing.purchase('annual')).rejects.toThrow('planId annual');
});

describe('purchase', () => {
  test('grants and acknowledges a purchase that the on-device cache does not list yet', async () => {
    expect(await billing.purchase('annual')).toEqual({ status: 'purchased', entitlement: PLAY_ENTITLEMENT });
    expect(store.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  test.each([
    ['a cancellation', { status: 'cancelled' }, 'cancelled'],
    ['Ask to Buy', { status: 'pending' }, 'pending'],
    ['a pending Google Play payment', { status: 'completed', purchases: [PENDING_PURCHASE] }, 'pending'],
  ])('neither grants nor acknowledges %s', async (_, flowResult, status) => {
    store.purchaseOffer.mockResolvedValue(flowResult);
    expect(await billing.purchase('annual')).toEqual({ status });
    expect(store.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test.each([
    ['purchased', PLAY_PURCHASE],
    ['pending', PENDING_PURCHASE],
  ])('sells no second subscription while one is %s', async (status, purchase) => {
    store.getPurchases.mockResolvedValue([purchase]);
    expect(await billing.purchase('monthly')).toMatchObject({ status });
    expect(store.purchaseOffer).not.toHaveBeenCalled();
  });

  test('retries a failed acknowledgement with each query until it succeeds', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    store.acknowledgePurchase.mockRejectedValueOnce(new Error('SERVICE_DISCONNECTED'));
    expect(await billing.purchase('annual')).toMatchObject({ status: 'purchased' });
    for (const isAcknowledged of [false, true]) {
      store.getPurchases.mockResolvedValue([{ ...PLAY_PURCHASE, isAcknowledged }]);
      expect(await billing.getEntitlement()).toEqual(PLAY_ENTITLEMENT);
      expect(store.acknowledgePurchase).toHaveBeenCalledTimes(2);
    }
  });
});

describe('getEntitlement', () => {
  test('is active offline and in a grace period, with no sign-in prompt', async () => {
    network.setState({ isOnline: false });
    store.getPurchases.mockResolvedValue([{ ...PLAY_PURCHASE, expiresAt: 1 }]);
    expect(await billing.getEntitlement()).toMatchObject({ active: true, expiresAt: 1 });
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });

  test('is inactive with only pending purchases or other products', async () => {
    store.getPurchases.mockResolvedValue([PENDING_PURCHASE, { ...PLAY_PURCHASE, productId: 'other' }]);
    expect(await billing.getEntitlement()).toEqual(INACTIVE_ENTITLEMENT);
  });

  test.each([
    ['offline', () => network.setState({ isOnline: false })],
    ['NETWORK_ERROR', () => store.getOffers.mockRejectedValue(new Error('NETWORK_ERROR'))],
    ['no offer', () => store.getOffers.mockResolvedValue([])],
  ])('rejects an empty on-device cache on %j', async (message, disconnectStore) => {
    disconnectStore();
    await expect(billing.getEntitlement()).rejects.toThrow(message);
  });

  test('finds a renewal that arrives during the server request', async () => {
    store.getPurchases.mockResolvedValueOnce([]).mockResolvedValue([PLAY_PURCHASE]);
    expect(await billing.getEntitlement()).toEqual(PLAY_ENTITLEMENT);
  });
});

test('restores after a sync, and resolves to null when the sign-in is cancelled', async () => {
  store.getPurchases.mockResolvedValue([PLAY_PURCHASE]);
  expect(await billing.restore()).toEqual(PLAY_ENTITLEMENT);
  store.syncPurchases.mockResolvedValue(false);
  expect(await billing.restore()).toBeNull();
});
