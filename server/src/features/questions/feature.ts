import type { Feature } from '../feature.js';
import { registerEditorQuestionRoutes } from './editorRoutes.js';
import { sendAssignmentMailJob } from './notifications.js';
import {
  registerMemberQuestionRoutes,
  registerPublicAnswerRoutes,
} from './routes.js';
import { registerScholarQuestionRoutes } from './scholarRoutes.js';

export const questionsFeature: Feature = {
  registerRoutes(addRoute) {
    registerPublicAnswerRoutes(addRoute);
    registerMemberQuestionRoutes(addRoute);
    registerEditorQuestionRoutes(addRoute);
    registerScholarQuestionRoutes(addRoute);
  },
  jobs: [sendAssignmentMailJob],
};
