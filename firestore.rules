rules_version = '2';

// Whatever is not allowed here is denied. docs/data.md gives the reasons.
service cloud.firestore {
  match /databases/{database}/documents {

    // Rules cannot import, so a test holds each of these against domain/.
    function languages() {
      return ['en', 'es', 'fr', 'de', 'it', 'pt', 'nl', 'pl', 'cs', 'ro', 'sv',
              'el', 'tr', 'ru', 'uk', 'ar', 'he', 'hi', 'ja', 'ko', 'zh'];
    }
    function units() { return ['km', 'mi']; }
    function worldSharings() { return ['off', 'friends', 'everyone']; }
    function audiences() { return ['everyone', 'friends', 'clan', 'meetup']; }
    function idPattern() { return '[A-Za-z0-9-]{1,64}'; }
    function beaconGeohashLength() { return 5; }
    function lastGridRow() { return 200151; }
    function lastGridCol() { return 400303; }
    function topLiveSpeedKmh() { return 200; }
    function oldestFixMs() { return 15000; }
    function goneAfterMs() { return 120000; }
    function soonestRewriteMs() { return 1000; }

    function signedIn() {
      return request.auth != null;
    }

    function isCaller(uid) {
      return signedIn() && request.auth.uid == uid;
    }

    // Goes by the name `{uid}_{id}`, so that it also answers for a document that doesn't exist.
    function isNamedAfterCaller(documentId) {
      return signedIn() && documentId.matches(request.auth.uid + '_' + idPattern());
    }

    // The one look-up that most rules make. Without an access document it fails, which denies.
    function callerAccess() {
      return get(/databases/$(database)/documents/access/$(request.auth.uid)).data;
    }

    function callerIsActive() {
      return signedIn() && callerAccess().status == 'active';
    }

    // A second look-up, made only for a rider whom more have blocked than `blockedBy` holds.
    function isUnlistedBlocker(uid) {
      return callerAccess().get('unlistedBlockers', 0) > 0
        && exists(/databases/$(database)/documents/blocks/$(uid + '_' + request.auth.uid));
    }

    function noBlockWith(uid) {
      let access = callerAccess();
      return !(uid in access.blocking) && !(uid in access.blockedBy) && !isUnlistedBlocker(uid);
    }

    function callerHolds(liveId) {
      return callerIsActive() && callerAccess().liveId == liveId;
    }

    function hasExactly(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isWhole(value, least, most) {
      return value is int && value >= least && value <= most;
    }

    function isId(value) {
      return value is string && value.matches(idPattern());
    }

    function isGroup(audience) {
      return audience == 'clan' || audience == 'meetup';
    }

    function isCallersClan(clanId) {
      return clanId != null && clanId == callerAccess().clanId;
    }

    function callerMayRead(post) {
      return !post.hidden
        && callerIsActive()
        && (post.authorId == null || noBlockWith(post.authorId))
        && (post.audience == 'everyone'
          || isCaller(post.authorId)
          || (post.audience == 'friends' && post.authorId in callerAccess().friends)
          || (post.audience == 'clan' && isCallersClan(post.clanId)));
    }

    function isOnShow(data, ownerId) {
      return !data.hidden && callerIsActive() && noBlockWith(ownerId);
    }

    match /users/{uid} {
      allow get: if isCaller(uid)
        || (callerIsActive() && noBlockWith(uid) && resource.data.status == 'active');
    }

    match /preferences/{uid} {
      function isAudience(audience) {
        return audience is map
          && hasExactly(audience, ['kind', 'id'])
          && audience.kind in audiences()
          && (isGroup(audience.kind) ? isId(audience.id) : audience.id == null);
      }

      function arePreferences(data) {
        return hasExactly(data, ['lang', 'units', 'shareLive', 'sharingExplained',
                                 'audience', 'sharedRides', 'worldSharing'])
          && data.lang in languages()
          && data.units in units()
          && data.shareLive is bool
          && data.sharingExplained is bool
          && isAudience(data.audience)
          && isId(data.sharedRides)
          && data.worldSharing in worldSharings();
      }

      // Finding none is how the app learns that onboarding is due.
      allow get: if isCaller(uid);
      allow update: if isCaller(uid) && arePreferences(request.resource.data) && callerIsActive();
    }

    match /ties/{uid} {
      allow get: if isCaller(uid);
    }

    // Goes by the name `{followerId}_{followeeId}`, so that both can also learn that there is none.
    match /follows/{documentId} {
      allow get: if signedIn() && request.auth.uid in documentId.split('_');
      allow list: if isCaller(resource.data.followeeId);
    }

    match /blocks/{documentId} {
      allow list: if isCaller(resource.data.blockerId);
    }

    match /rides/{documentId} {
      allow get: if isNamedAfterCaller(documentId);
      allow list: if isCaller(resource.data.userId);
    }

    match /privateAreas/{documentId} {
      allow get, delete: if isNamedAfterCaller(documentId);
      allow list: if isCaller(resource.data.userId);
    }

    match /hiddenEnds/{uid} {
      allow get: if isCaller(uid);
    }

    match /routes/{documentId} {
      allow get: if isNamedAfterCaller(documentId);
      allow list: if isCaller(resource.data.userId);
    }

    // Nothing that holds a shared line can be listed, since a list cannot leave out a blocker.
    match /sharedRoutes/{routeId} {
      allow get: if isOnShow(resource.data, resource.data.userId);
    }

    match /posts/{postId} {
      allow get: if callerMayRead(resource.data);
    }

    // Outside a rider's own home, an entry names nobody.
    match /timelines/{entryId} {
      allow list: if (signedIn() && resource.data.kind in ['city', 'world'])
        || (isCaller(resource.data.of) && resource.data.kind == 'home');
    }

    match /likes/{documentId} {
      allow list: if isCaller(resource.data.userId);
    }

    match /comments/{commentId} {
      allow list: if callerMayRead(
        get(/databases/$(database)/documents/posts/$(resource.data.postId)).data);
    }

    match /notifications/{documentId} {
      allow list: if isCaller(resource.data.userId);
      allow update: if isCaller(resource.data.userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['unread'])
        && request.resource.data.unread == false;
    }

    match /scooters/{documentId} {
      allow list: if isCaller(resource.data.userId) || isOnShow(resource.data, resource.data.userId);
    }

    match /cells/{documentId} {
      allow list: if isCaller(resource.data.userId);
    }

    match /worldTiles/{documentId} {
      allow list: if isCaller(resource.data.userId);
    }

    match /worlds/{uid} {
      allow get: if isCaller(uid);
    }

    // The owner's choice is looked up, so that narrowing it holds at once.
    match /sharedTiles/{documentId} {
      function sharesWorldWithCaller(uid) {
        let sharing = get(/databases/$(database)/documents/preferences/$(uid)).data.worldSharing;
        return sharing == 'everyone' || (sharing == 'friends' && uid in callerAccess().friends);
      }

      allow list: if isCaller(resource.data.userId)
        || (callerIsActive()
          && noBlockWith(resource.data.userId)
          && sharesWorldWithCaller(resource.data.userId));
    }

    match /boundaries/{cityId} {
      allow get: if signedIn();
    }

    match /conversations/{conversationId} {
      // A direct one goes by its name, so that it can be read before its first message.
      function callerIsPartner() {
        let parts = conversationId.split('_');
        return parts[0] == 'direct' && request.auth.uid in parts;
      }

      allow get: if callerIsActive()
        && (callerIsPartner() || request.auth.uid in resource.data.memberIds);
      allow list: if callerIsActive() && request.auth.uid in resource.data.memberIds;

      match /messages/{messageId} {
        allow list: if callerIsActive() && (callerIsPartner() || request.auth.uid in
          get(/databases/$(database)/documents/conversations/$(conversationId)).data.memberIds);
      }
    }

    match /readMarks/{uid} {
      allow get: if isCaller(uid);
    }

    match /calls/{callId} {
      allow read: if isCaller(resource.data.calleeId) || isCaller(resource.data.callerId);
    }

    match /meetups/{meetupId} {
      // It says who will be where and when. Others call `readMeetup`, which only counts the seats.
      allow get: if callerIsActive() && request.auth.uid in resource.data.attendeeIds;
    }

    match /clans/{clanId} {
      allow get: if callerIsActive() && (!resource.data.hidden || isCallersClan(clanId));
      allow list: if callerIsActive() && resource.data.hidden == false;
    }

    match /clanRequests/{documentId} {
      allow list: if isCaller(resource.data.userId)
        || (callerIsActive() && isCallersClan(resource.data.clanId));
    }

    match /listings/{listingId} {
      allow get: if isOnShow(resource.data, resource.data.sellerId);
      allow read: if isCaller(resource.data.sellerId);
    }

    match /passkeys/{credentialHash} {
      allow list: if isCaller(resource.data.userId);
    }

    // Each rewrite costs every viewer a read.
    function isDueRewrite() {
      return resource == null
        || request.time >= resource.data.updatedAt + duration.value(soonestRewriteMs(), 'ms');
    }

    match /beacons/{liveId} {
      function isBeacon(data) {
        return hasExactly(data, ['geohash', 'updatedAt'])
          && data.geohash is string
          && data.geohash.size() == beaconGeohashLength()
          && data.geohash.matches('[0-9b-hjkmnp-z]+')
          && data.updatedAt == request.time;
      }

      // A beacon names nobody, so reading one needs no look-up.
      allow read: if signedIn();
      allow create, update: if isDueRewrite() && isBeacon(request.resource.data) && callerHolds(liveId);
    }

    match /livePositions/{liveId} {
      function callerIsInGroupOf(data) {
        return data.audienceId is string
          && ((data.audience == 'clan' && data.audienceId == callerAccess().clanId)
            || (data.audience == 'meetup' && data.audienceId in callerAccess().meetupIds));
      }

      function isShownToCaller(data) {
        return request.time < data.updatedAt + duration.value(goneAfterMs(), 'ms')
          && noBlockWith(data.userId)
          && (data.audience == 'everyone'
            || isCaller(data.userId)
            || (data.audience == 'friends' && data.userId in callerAccess().friends)
            || callerIsInGroupOf(data));
      }

      function isOwnPosition(data) {
        return hasExactly(data, ['userId', 'row', 'col', 'heading', 'speedKmh',
                                 'audience', 'audienceId', 'fixAt', 'updatedAt'])
          && isCaller(data.userId)
          && isWhole(data.row, -lastGridRow(), lastGridRow())
          && isWhole(data.col, -lastGridCol(), lastGridCol())
          && (data.heading == null || isWhole(data.heading, 0, 359))
          && isWhole(data.speedKmh, 0, topLiveSpeedKmh())
          && data.audience in audiences()
          && (isGroup(data.audience) ? callerIsInGroupOf(data) : data.audienceId == null)
          && data.fixAt is timestamp
          && math.abs(request.time.toMillis() - data.fixAt.toMillis()) <= oldestFixMs()
          && data.updatedAt == request.time;
      }

      // A missing position can be read, so that a listener sees the rider leave.
      allow get: if callerIsActive() && (resource == null || isShownToCaller(resource.data));
      allow create, update: if isDueRewrite()
        && callerHolds(liveId)
        && isOwnPosition(request.resource.data);
    }

    // The server's own.
    match /access/{uid} { allow read, write: if false; }
    match /errands/{errandId} { allow read, write: if false; }
    match /pushTokens/{tokenHash} { allow read, write: if false; }
    match /standings/{documentId} { allow read, write: if false; }
    match /formats/{store} { allow read, write: if false; }
    match /groupRides/{meetupId} { allow read, write: if false; }
    match /feedback/{feedbackId} { allow read, write: if false; }
    match /passkeyChallenges/{challenge} { allow read, write: if false; }
    match /handles/{handle} { allow read, write: if false; }
    match /reports/{reportId} { allow read, write: if false; }
    match /cases/{targetHash} { allow read, write: if false; }
    match /withheld/{targetHash} { allow read, write: if false; }
    match /decisions/{decisionId} { allow read, write: if false; }
    match /signInCodes/{addressHash} { allow read, write: if false; }
    match /rateLimits/{holderHash} { allow read, write: if false; }
  }
}
