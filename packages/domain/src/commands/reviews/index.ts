import { reviewMovement } from './review-movement';

export const reviewCommands = { review_movement: reviewMovement };
