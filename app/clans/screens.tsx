import { Screen } from '../navigation/Stack';
import { ClanScreen } from './ClanScreen';
import { ClansScreen } from './ClansScreen';
import { EditClanScreen } from './EditClanScreen';
import { ManageClanScreen } from './ManageClanScreen';

export const CLANS_SCREENS = (
  <>
    <Screen name="Clans" component={ClansScreen} />
    <Screen name="Clan" component={ClanScreen} />
    <Screen name="ManageClan" component={ManageClanScreen} />
    <Screen name="EditClan" component={EditClanScreen} />
  </>
);
