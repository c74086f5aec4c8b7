rules_version = '2';

// A path without a rule is closed to clients: accounts, credentials, inviteCodes, rateLimits.
// The limits on fields repeat the schemas in src/domain.
service cloud.firestore {
  match /databases/{database}/documents {
    function getAccount(uid) {
      return get(/databases/$(database)/documents/accounts/$(uid)).data;
    }

    // An ID token outlives a deletion or a transfer by up to an hour.
    function isSignedIn() {
      return request.auth != null
        && getAccount(request.auth.uid).status == 'active'
        && getAccount(request.auth.uid).credentialVersion == request.auth.token.credentialVersion;
    }

    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid && isSignedIn();
    }

    function canWatchResult(driverId) {
      return isSignedIn()
        && resource.data.sharedAt >= get(
          /databases/$(database)/documents/familyLinks/$(driverId + '_' + request.auth.uid)
        ).data.activatedAt
        && getAccount(driverId).status == 'active';
    }

    function hasExactly(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isIntUpTo(value, maximum) {
      return value is int && value >= 0 && value <= maximum;
    }

    function isNumberUpTo(value, maximum) {
      return value is number && value >= 0 && value <= maximum;
    }

    // A phone's clock can be wrong, so its times are not compared with request.time.
    function isPhoneTime(value) {
      return isNumberUpTo(value, 10000000000000);
    }

    function isPhoneNumberOrNull(value) {
      return value == null || (value is string && value.matches('[+#*]?[0-9]{3,15}'));
    }

    function isValidProfile(data) {
      return hasExactly(data, [
          'displayName', 'insurerPhone', 'agentPhone', 'roadServicePhone',
          'shareByDefault', 'spotAlerts'
        ])
        && data.displayName is string
        && data.displayName.size() >= 1 && data.displayName.size() <= 40
        && isPhoneNumberOrNull(data.insurerPhone)
        && isPhoneNumberOrNull(data.agentPhone)
        && isPhoneNumberOrNull(data.roadServicePhone)
        && data.shareByDefault is bool
        && data.spotAlerts is bool;
    }

    function isNewResult(data) {
      return data.sharedAt == request.time
        && data.resultId is string && data.resultId.matches('[A-Za-z0-9-]{1,64}');
    }

    function isValidEventCounts(counts) {
      return counts is map
        && hasExactly(counts, ['hardBrake', 'hardAccel', 'sharpTurn', 'speeding', 'phoneUse'])
        && isIntUpTo(counts.hardBrake, 10000)
        && isIntUpTo(counts.hardAccel, 10000)
        && isIntUpTo(counts.sharpTurn, 10000)
        && isIntUpTo(counts.speeding, 10000)
        && isIntUpTo(counts.phoneUse, 10000);
    }

    function isValidDrive(data) {
      return hasExactly(data, [
          'resultId', 'mode', 'startedAt', 'endedAt', 'distanceKm', 'scoredDistanceKm',
          'score', 'eventCounts', 'sharedAt'
        ])
        && isNewResult(data)
        && data.mode in ['pocket', 'dashcam']
        && isPhoneTime(data.startedAt)
        && isPhoneTime(data.endedAt)
        && isNumberUpTo(data.distanceKm, 10000)
        && isNumberUpTo(data.scoredDistanceKm, 10000)
        && (data.score == null || isIntUpTo(data.score, 100))
        && isValidEventCounts(data.eventCounts);
    }

    function isValidAptitudeResult(data) {
      return hasExactly(data, [
          'resultId', 'takenAt', 'cognitionScore', 'visualScore', 'grade', 'sharedAt'
        ])
        && isNewResult(data)
        && isPhoneTime(data.takenAt)
        && isIntUpTo(data.cognitionScore, 100)
        && isIntUpTo(data.visualScore, 100)
        && data.grade in ['A', 'B', 'C', 'D', 'E'];
    }

    match /users/{uid} {
      allow get: if isUser(uid);
      allow create, update: if isUser(uid) && isValidProfile(request.resource.data);

      match /sharedDrives/{documentId} {
        allow read: if isUser(uid) || canWatchResult(uid);
        allow create: if isUser(uid) && isValidDrive(request.resource.data);
        allow delete: if isUser(uid);
      }

      match /sharedAptitudeResults/{documentId} {
        allow read: if isUser(uid) || canWatchResult(uid);
        allow create: if isUser(uid) && isValidAptitudeResult(request.resource.data);
        allow delete: if isUser(uid);
      }

      match /notifications/{notificationId} {
        allow read, delete: if isUser(uid);
      }

      match /trophies/{code} {
        allow read: if isUser(uid);
      }

      match /trophyProgress/{documentId} {
        allow read: if isUser(uid);
      }
    }

    match /familyLinks/{linkId} {
      // By ID, so that deleting a link that the other party has just deleted succeeds.
      allow get, delete: if isSignedIn() && request.auth.uid in linkId.split('_');
      allow list: if isUser(resource.data.driverId) || isUser(resource.data.watcherId);
    }

    match /accidentSpots/{spotId} {
      allow read: if isSignedIn();
    }
  }
}
