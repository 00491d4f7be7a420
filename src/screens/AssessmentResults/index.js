import { Results } from './Results';

// The tab keeps this screen when another assessment opens in it, and no filter or sheet may carry over.
export const AssessmentResults = ({ route: { params } }) => (
  <Results key={params.assessmentId} assessmentId={params.assessmentId} />
);
