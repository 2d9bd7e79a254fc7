import { Screen } from '../navigation/Stack';
import { EditListingScreen } from './EditListingScreen';
import { ListingScreen } from './ListingScreen';
import { MyListingsScreen } from './MyListingsScreen';
import { NewListingScreen } from './NewListingScreen';

export const MARKET_SCREENS = (
  <>
    <Screen name="Listing" component={ListingScreen} />
    <Screen name="NewListing" component={NewListingScreen} />
    <Screen name="EditListing" component={EditListingScreen} />
    <Screen name="MyListings" component={MyListingsScreen} />
  </>
);
