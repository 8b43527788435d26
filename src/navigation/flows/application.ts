import { ApplicationEditScreen } from '../../view/screens/register/ApplicationEditScreen';
import { ApplicationPhotosScreen } from '../../view/screens/register/ApplicationPhotosScreen';
import { ApplicationReviewScreen } from '../../view/screens/register/ApplicationReviewScreen';

export const applicationScreens = {
  ApplicationPhotos: ApplicationPhotosScreen,
  ApplicationReview: ApplicationReviewScreen,
  ApplicationEdit: ApplicationEditScreen,
};
