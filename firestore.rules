rules_version = '2';

// Everything that is not allowed here is denied, and left to the functions.
service cloud.firestore {
  match /databases/{database}/documents {
    function getDocumentPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    // An ID token stays valid for an hour after its account is deleted or its sessions are revoked.
    function isSignedIn() {
      return request.auth != null
        && !exists(getDocumentPath('deletedUsers', request.auth.uid))
        && (!exists(getDocumentPath('sessionRevocations', request.auth.uid))
          || request.auth.token.auth_time
            >= get(getDocumentPath('sessionRevocations', request.auth.uid)).data.minAuthTimeSeconds);
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId && isSignedIn();
    }

    function isEditor() {
      return isSignedIn() && request.auth.token.get('editor', false) == true;
    }

    function hasExactKeys(map, keys) {
      return map.keys().hasAll(keys) && map.keys().hasOnly(keys);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isInteger(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isDocumentId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,255}');
    }

    match /places/{placeId} {
      allow read;
    }

    match /redZones/{zoneId} {
      allow read;
    }

    match /events/{eventId} {
      allow read;
    }

    match /infoArticles/{articleId} {
      allow read;
    }

    match /promotions/{promotionId} {
      allow read: if resource.data.active == true || isEditor();
    }

    match /users/{userId} {
      function isValidApproxLocation(location) {
        return hasExactKeys(location, ['lat', 'lon', 'geohash'])
          && location.lat is number && math.abs(location.lat) <= 90
          && location.lon is number && math.abs(location.lon) <= 180
          && location.geohash is string && location.geohash.matches('[0-9b-hjkmnp-z]{1,10}');
      }

      function isValidProfile(profile) {
        return hasExactKeys(profile, ['displayName', 'locale', 'alertsEnabled', 'approxLocation', 'createdAt'])
          && isText(profile.displayName, 2, 40)
          && profile.locale in ['fr', 'en']
          && profile.alertsEnabled is bool
          && (profile.approxLocation == null || isValidApproxLocation(profile.approxLocation));
      }

      allow get: if isUser(userId);
      allow create: if isUser(userId)
        && isValidProfile(request.resource.data)
        && request.resource.data.createdAt == request.time;
      allow update: if isUser(userId)
        && isValidProfile(request.resource.data)
        && request.resource.data.createdAt == resource.data.createdAt;
    }

    match /dogs/{dogId} {
      // `isModerated` is absent from this list because only the server writes it.
      function getOwnerKeys() {
        return ['ownerId', 'name', 'breed', 'birthDate', 'sex', 'size', 'energy', 'traits', 'photoUrl',
          'matchable', 'radiusKm'];
      }

      // The five possible ids enforce the limit of five dogs.
      function isOwnDogId() {
        return isUser(dogId.split('_')[0]) && dogId.matches('[^_]+_[0-4]');
      }

      // A date east of UTC can be one day ahead of the server's.
      function isValidBirthDate(date) {
        return date is string
          && date.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
          && timestamp.date(int(date[0:4]), int(date[5:7]), int(date[8:10]))
            <= request.time + duration.value(1, 'd');
      }

      function areValidTraits(traits) {
        return traits is list
          && traits.size() <= 5
          && traits.toSet().size() == traits.size()
          && traits.hasOnly(['playful', 'calm', 'sociable', 'cuddly', 'curious', 'shy', 'sporty', 'swimmer',
            'independent', 'protective']);
      }

      function isValidDog(dog) {
        return dog.ownerId == request.auth.uid
          && isText(dog.name, 1, 30)
          && isText(dog.breed, 1, 60)
          && isValidBirthDate(dog.birthDate)
          && dog.sex in ['m', 'f']
          && dog['size'] in ['s', 'm', 'l']
          && isInteger(dog.energy, 1, 3)
          && areValidTraits(dog.traits)
          && (dog.photoUrl == null || dog.photoUrl.matches('servePhoto/[A-Za-z0-9]{20}'))
          && dog.matchable is bool
          && isInteger(dog.radiusKm, 1, 20);
      }

      allow get, delete: if isOwnDogId();
      allow list: if isUser(resource.data.ownerId);
      allow create: if isOwnDogId()
        && hasExactKeys(request.resource.data, getOwnerKeys())
        && isValidDog(request.resource.data);
      allow update: if isOwnDogId() && changesOnly(getOwnerKeys()) && isValidDog(request.resource.data);
    }

    match /ratings/{ratingId} {
      function isValidRating(rating) {
        return isUser(rating.userId)
          && isDocumentId(rating.placeId)
          && ratingId == rating.placeId + '_' + rating.userId
          && isInteger(rating.stars, 1, 5)
          && isText(rating.comment, 0, 500)
          && rating.createdAt == request.time
          && isPublishedVenue(get(getDocumentPath('places', rating.placeId)).data);
      }

      function isPublishedVenue(place) {
        return place.active == true && place.category in ['restaurant', 'bar'];
      }

      allow get: if isSignedIn() && ratingId.matches('.+_' + request.auth.uid);
      allow list: if isUser(resource.data.userId);
      allow create: if hasExactKeys(request.resource.data, ['placeId', 'userId', 'stars', 'comment', 'createdAt'])
        && isValidRating(request.resource.data);
      allow update: if changesOnly(['stars', 'comment', 'createdAt']) && isValidRating(request.resource.data);
    }

    match /savedEvents/{savedEventId} {
      function isValidSavedEvent(savedEvent) {
        return hasExactKeys(savedEvent, ['userId', 'eventId', 'savedAt'])
          && isUser(savedEvent.userId)
          && isDocumentId(savedEvent.eventId)
          && savedEventId == savedEvent.userId + '_' + savedEvent.eventId
          && savedEvent.savedAt == request.time
          && exists(getDocumentPath('events', savedEvent.eventId));
      }

      allow get, delete: if isUser(savedEventId.split('_')[0]);
      allow list: if isUser(resource.data.userId);
      allow create, update: if isValidSavedEvent(request.resource.data);
    }

    match /friendships/{friendshipId} {
      function getFriendshipId(userId, otherUserId) {
        return userId < otherUserId ? userId + '_' + otherUserId : otherUserId + '_' + userId;
      }

      function isValidRequest(friendship) {
        return hasExactKeys(friendship, ['fromUserId', 'toUserId', 'status', 'createdAt', 'respondedAt'])
          && isUser(friendship.fromUserId)
          && isDocumentId(friendship.toUserId)
          && friendship.toUserId != friendship.fromUserId
          && friendshipId == getFriendshipId(friendship.fromUserId, friendship.toUserId)
          && friendship.status == 'pending'
          && friendship.createdAt == request.time
          && friendship.respondedAt == null
          && exists(getDocumentPath('users', friendship.toUserId))
          && !exists(getDocumentPath('blocks', friendship.fromUserId + '_' + friendship.toUserId))
          && !exists(getDocumentPath('blocks', friendship.toUserId + '_' + friendship.fromUserId));
      }

      allow get: if isSignedIn() && request.auth.uid in friendshipId.split('_');
      allow list: if isUser(resource.data.fromUserId) || isUser(resource.data.toUserId);
      allow create: if isValidRequest(request.resource.data);
      allow update: if resource.data.status == 'declined'
        && request.time > resource.data.respondedAt + duration.value(7, 'd')
        && isValidRequest(request.resource.data);
    }

    match /blocks/{blockId} {
      allow read: if isUser(resource.data.blockerId);
    }

    match /walks/{walkId} {
      allow read: if isSignedIn() && request.auth.uid in resource.data.participantIds;
    }

    match /reports/{reportId} {
      allow read: if isEditor();
    }
  }
}
