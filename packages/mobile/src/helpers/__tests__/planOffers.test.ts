import { listPlanOffers } from '../planOffers';

const PLANS = [{ level: 'theft' }, { level: 'comprehensive' }];

function listOffers(...policies) {
  return listPlanOffers(PLANS, policies).map(
    ({ level, purchaseType }) => `${purchaseType} ${level}`
  );
}

describe('listPlanOffers', () => {
  it('offers both plans after a lapse', () => {
    expect(listOffers({ level: 'theft', status: 'lapsed' })).toEqual([
      'new theft',
      'new comprehensive',
    ]);
  });

  it('offers only the upgrade during a theft policy', () => {
    expect(listOffers({ level: 'theft', status: 'active' })).toEqual([
      'upgrade comprehensive',
    ]);
  });

  it('offers nothing during a comprehensive policy', () => {
    expect(listOffers({ level: 'comprehensive', status: 'active' })).toEqual(
      []
    );
  });

  it('offers both levels as renewals of a comprehensive policy', () => {
    expect(
      listOffers({ level: 'comprehensive', status: 'active', renewable: true })
    ).toEqual(['renewal theft', 'renewal comprehensive']);
  });

  it('offers nothing while a payment is unsettled', () => {
    expect(
      listOffers({
        level: 'theft',
        status: 'pending',
        paymentStatus: 'pending',
      })
    ).toEqual([]);
  });
});
