import {
  deleteAccountContract,
  exportAccountDataContract,
  requestMagicLinkContract,
} from '@domain/accounts/accountContracts';
import { closeReportContract } from '@domain/editor/editorContracts';
import { saveContentContract } from '@domain/editor/saveContentContract';
import {
  blockUserContract,
  cancelRequestContract,
  removeFriendContract,
  respondRequestContract,
  unblockUserContract,
} from '@domain/friends/friendContracts';
import { cancelWalkContract, proposeWalkContract, respondWalkContract } from '@domain/walks/walkContracts';

import {
  authenticateWithPassword,
  registerCredentials,
  requestPasswordReset,
} from '@/services/backend/authentication';
import { saveRating } from '@/services/backend/ratings';
import { sendReport } from '@/services/backend/reports';
import { updateProfile } from '@/services/backend/userProfiles';
import { deleteDog, updateDog } from '@/services/dogs/dogRecords';

import { stubCallable } from '../app/fakeServer';
import { press, TEST_USER, typeText } from '../app/renderApp';

const EDITOR = { ...TEST_USER, isEditor: true };

function typeEmail() {
  return typeText('Adresse e-mail', 'camille@example.org');
}

async function typeCredentials() {
  await typeEmail();
  await typeText(/^Mot de passe$/, 'long-password');
}

function stubRequest(contract) {
  return () => stubCallable(contract);
}

/**
 * Actions that wait for the server. `prepare` leads from `url` to the button named `submitName`, and
 * `getRequest` returns the mock that pressing it calls.
 */
export const DIRECT_ACTIONS = [
  {
    name: 'signing in',
    url: '/sign-in',
    user: null,
    prepare: typeCredentials,
    submitName: 'Me connecter',
    getRequest: () => authenticateWithPassword,
  },
  {
    name: 'signing up',
    url: '/sign-up',
    user: null,
    async prepare() {
      await typeCredentials();
      await typeText('Prénom ou pseudo', 'Noa');
      await press(/J’accepte/, 'checkbox');
    },
    submitName: 'Créer mon compte',
    getRequest: () => registerCredentials,
  },
  {
    name: 'requesting a magic link',
    url: '/request-link',
    user: null,
    prepare: typeEmail,
    submitName: 'Envoyer le lien',
    getRequest: stubRequest(requestMagicLinkContract),
  },
  {
    name: 'resending a magic link',
    url: '/request-link',
    user: null,
    async prepare() {
      stubCallable(requestMagicLinkContract, () => ({}));
      await typeEmail();
      await press('Envoyer le lien');
    },
    submitName: 'Renvoyer le lien',
    getRequest: stubRequest(requestMagicLinkContract),
  },
  {
    name: 'resetting the password',
    url: '/reset-password',
    user: null,
    prepare: typeEmail,
    submitName: 'Envoyer le lien',
    getRequest: () => requestPasswordReset,
  },
  {
    name: 'renaming the account',
    url: '/account/name',
    prepare: () => typeText('Prénom ou pseudo', 'Cam'),
    submitName: 'Enregistrer',
    getRequest: () => updateProfile,
  },
  {
    name: 'exporting the account',
    url: '/account',
    submitName: 'Exporter mes données',
    getRequest: stubRequest(exportAccountDataContract),
  },
  {
    name: 'deleting the account',
    url: '/account',
    prepare: () => press('Supprimer mon compte'),
    submitName: 'Supprimer définitivement',
    getRequest: stubRequest(deleteAccountContract),
  },
  {
    name: 'saving a dog',
    url: '/dogs/camille_0',
    prepare: () => typeText('Nom', 'Luna'),
    submitName: 'Enregistrer',
    getRequest: () => updateDog,
  },
  {
    name: 'deleting a dog',
    url: '/dogs/camille_0',
    prepare: () => press('Supprimer ce profil'),
    submitName: 'Supprimer',
    getRequest: () => deleteDog,
  },
  {
    name: 'accepting a request',
    url: '/friends?section=network',
    submitName: /^Accepter la demande/,
    getRequest: stubRequest(respondRequestContract),
  },
  {
    name: 'cancelling a request',
    url: '/friends?section=network',
    submitName: /^Annuler la demande/,
    getRequest: stubRequest(cancelRequestContract),
  },
  {
    name: 'removing a friend',
    url: '/friends/leo',
    prepare: () => press('Retirer de mes amis'),
    submitName: 'Retirer',
    getRequest: stubRequest(removeFriendContract),
  },
  {
    name: 'blocking a user',
    url: '/friends/leo',
    prepare: () => press('Bloquer'),
    submitName: 'Bloquer',
    getRequest: stubRequest(blockUserContract),
  },
  {
    name: 'unblocking a user',
    url: '/account/blocked',
    submitName: /^Débloquer/,
    getRequest: stubRequest(unblockUserContract),
  },
  {
    name: 'proposing a walk',
    url: '/walks/new?placeId=place-1&friendId=leo',
    submitName: 'Proposer la balade',
    getRequest: stubRequest(proposeWalkContract),
  },
  {
    name: 'answering an invitation',
    url: '/walks/invitation',
    submitName: 'J’y serai',
    getRequest: stubRequest(respondWalkContract),
  },
  {
    name: 'cancelling a walk',
    url: '/walks/hosted',
    prepare: () => press('Annuler la balade'),
    submitName: 'Annuler la balade',
    getRequest: stubRequest(cancelWalkContract),
  },
  {
    name: 'saving a record as an editor',
    url: '/editor/places/place-1',
    user: EDITOR,
    prepare: () => typeText('Nom', 'Parc Bertrand'),
    submitName: 'Enregistrer',
    getRequest: stubRequest(saveContentContract),
  },
  {
    name: 'dismissing a report',
    url: '/editor/reports',
    user: EDITOR,
    submitName: 'Ignorer',
    getRequest: stubRequest(closeReportContract),
  },
];

/** Forms whose result goes through the sync queue. */
export const QUEUED_ACTIONS = [
  {
    name: 'rating a venue',
    url: '/places/venue',
    async prepare() {
      await press('Noter');
      await press(/^4 étoiles/, 'radio');
    },
    submitName: 'Publier mon avis',
    getRequest: () => saveRating,
  },
  {
    name: 'reporting a place',
    url: '/places/place-1',
    async prepare() {
      await press('Signaler un problème');
      await press('Fermé', 'radio');
    },
    submitName: 'Envoyer',
    getRequest: () => sendReport,
  },
];
