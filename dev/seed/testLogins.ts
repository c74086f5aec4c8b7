import type {Language} from '../../src/domain/language';
import type {Services} from '../../src/services/createServices';

export const TEST_LOGIN_NAMES: Record<'driver' | 'watcher', Record<Language, string>> = {
  driver: {en: 'Kazuko', ja: '和子'},
  watcher: {en: 'Yumi', ja: '由美'},
};

/** Links two signed-in phones through an invite code, and shares the driver's history. */
export async function linkTestFamily(driver: Services, watcher: Services): Promise<void> {
  const {code} = await driver.family.invites.getOrCreate();
  await watcher.family.links.redeemInviteCode(code);

  const results = [
    ...driver.aptitudeResults
      .listNewest()
      .map(({id}) => ({resultType: 'aptitude', resultId: id}) as const),
    ...driver.drives.listNewest().map(({id}) => ({resultType: 'drive', resultId: id}) as const),
  ];
  for (const result of results.toReversed()) {
    driver.sharing.share(result);
    driver.sharing.skipDelay(result);
  }
}
