rules_version = '2';

// A client writes only documents that it owns, and only the fields listed here. Everything else is
// written by the functions. Size limits repeat src/lib/schemas/limits.ts.
service cloud.firestore {
  match /databases/{database}/documents {
    function getData(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function hasDocument(collection, id) {
      return exists(/databases/$(database)/documents/$(collection)/$(id));
    }

    function isCaller(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // Reads the fixation, not the membership, so that deleting one document ends all access.
    function isMember(fixationId) {
      return request.auth != null && request.auth.uid in getData('fixations', fixationId).memberIds;
    }

    function canWriteIn(fixationId) {
      return isMember(fixationId) && !getData('fixations', fixationId).archived;
    }

    // Composite ids are `<fixationId>_<userId>`, `<momentId>_<userId>` and `<userId>_<month>`.
    function getIdPart(id, index) {
      return id.split('_')[index];
    }

    // Lets a retry find out whether its earlier write arrived.
    function isMissingDocument() {
      return request.auth != null && resource == null;
    }

    function hasExactFields(fields) {
      return request.resource.data.keys().hasOnly(fields) && request.resource.data.keys().hasAll(fields);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // Equals `idSchema`. The functions cannot parse a user or fixation that holds any other id.
    function isId(value) {
      let inheritedNames = ['constructor', 'hasOwnProperty', 'isPrototypeOf', 'propertyIsEnumerable',
        'toLocaleString', 'toString', 'valueOf'];
      return value is string && value.matches('[A-Za-z0-9-]{1,128}') && !(value in inheritedNames);
    }

    function isOptionalId(value) {
      return value == null || isId(value);
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    // Equals `nameSchema`. A pattern counts code points, and `size()` would count UTF-16 units.
    function isName(value) {
      return value is string && value.trim().size() > 0 && value.matches('(?s).{1,60}');
    }

    function isOnMomentInFixation(data) {
      return isId(data.momentId) && getData('moments', data.momentId).fixationId == data.fixationId;
    }

    match /users/{userId} {
      function isValidProfile(data) {
        let topics = ['moments', 'comments', 'reactions', 'chat', 'invites', 'highlights'];
        return isName(data.displayName)
          && isOptionalId(data.avatarId)
          && isText(data.timeZone, 64)
          && data.notificationSettings.keys().toSet() == topics.toSet()
          && data.notificationSettings.values().hasOnly([true, false]);
      }

      allow get: if isCaller(userId);
      allow update: if isCaller(userId)
        && changesOnly(['displayName', 'avatarId', 'timeZone', 'notificationSettings'])
        && isValidProfile(request.resource.data);
    }

    match /fixations/{fixationId} {
      allow read: if request.auth != null && request.auth.uid in resource.data.memberIds;
      allow update: if isCaller(resource.data.ownerId)
        && changesOnly(resource.data.archived ? ['archived'] : ['name', 'coverId', 'archived'])
        && isName(request.resource.data.name)
        && isOptionalId(request.resource.data.coverId)
        && request.resource.data.archived is bool;
    }

    match /memberships/{id} {
      allow get: if isMember(getIdPart(id, 0));
      allow list: if isCaller(resource.data.userId) || isMember(resource.data.fixationId);
      allow update: if isCaller(resource.data.userId)
        && isMember(resource.data.fixationId)
        && changesOnly(['momentsReadAt', 'chatReadAt', 'muted'])
        && request.resource.data.momentsReadAt is timestamp
        && request.resource.data.chatReadAt is timestamp
        && request.resource.data.muted is bool;
    }

    match /formerMembers/{id} {
      allow get: if isMember(getIdPart(id, 0));
      allow list: if isMember(resource.data.fixationId);
    }

    match /invites/{token} {
      allow read: if isCaller(getData('fixations', resource.data.fixationId).ownerId);
    }

    match /moments/{momentId} {
      // The app refuses any future date. The extra day here tolerates a device clock that is ahead.
      function isValidContent(data) {
        return data.occurredAt is timestamp
          && data.occurredAt < request.time + duration.value(1, 'd')
          && data.day.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
          && math.abs(int(data.day[0:4]) - data.occurredAt.year()) <= 1
          && isText(data.timeZone, 64)
          && data.values is map
          && data.tags is list && data.tags.size() <= 30
          && data.mediaIds is list && data.mediaIds.size() <= 30
          && data.searchTerms is list && data.searchTerms.size() <= 1500
          && isId(data.revision);
      }

      function canLogIn(fixationId) {
        return canWriteIn(fixationId)
          && getData('memberships', fixationId + '_' + request.auth.uid).role != 'viewer'
          && getData('users', request.auth.uid).exceededLimits.size() == 0;
      }

      function getContentFields() {
        return ['occurredAt', 'day', 'timeZone', 'values', 'tags', 'mediaIds', 'searchTerms', 'revision', 'editedAt'];
      }

      allow get: if isMissingDocument();
      allow read: if isMember(resource.data.fixationId);
      allow create: if isCaller(request.resource.data.authorId)
        && canLogIn(request.resource.data.fixationId)
        && isId(momentId)
        // A record outlives its moment, so a late retry cannot restore a deleted moment.
        && !hasDocument('momentRecords', momentId)
        && hasExactFields(getContentFields().concat(['fixationId', 'authorId', 'createdAt']))
        && isValidContent(request.resource.data)
        && request.resource.data.createdAt == request.time
        && request.resource.data.editedAt == null;
      allow update: if isCaller(resource.data.authorId)
        && canWriteIn(resource.data.fixationId)
        && changesOnly(getContentFields())
        && isValidContent(request.resource.data)
        && request.resource.data.revision != resource.data.revision
        && request.resource.data.editedAt == request.time;
      allow delete: if isCaller(resource.data.authorId) && canWriteIn(resource.data.fixationId);
    }

    match /reactions/{id} {
      allow read: if isMember(resource.data.fixationId);
      allow create, update: if isCaller(request.resource.data.userId)
        && canWriteIn(request.resource.data.fixationId)
        && id == request.resource.data.momentId + '_' + request.auth.uid
        && hasExactFields(['fixationId', 'momentId', 'userId', 'emoji'])
        && isOnMomentInFixation(request.resource.data)
        && request.resource.data.emoji in ['❤️', '😂', '😮', '😢', '👏', '🔥'];
      allow delete: if isCaller(resource.data.userId) && canWriteIn(resource.data.fixationId);
    }

    match /comments/{id} {
      allow get: if isMissingDocument();
      allow read: if isMember(resource.data.fixationId);
      allow create: if isCaller(request.resource.data.authorId)
        && canWriteIn(request.resource.data.fixationId)
        && isId(id)
        && hasExactFields(['fixationId', 'momentId', 'authorId', 'text', 'createdAt'])
        && isOnMomentInFixation(request.resource.data)
        && isText(request.resource.data.text, 1000)
        && request.resource.data.createdAt == request.time;
      allow delete: if isCaller(resource.data.authorId) && canWriteIn(resource.data.fixationId);
    }

    match /messages/{id} {
      function isValidMessage(data) {
        return isOptionalId(data.imageId)
          && (isText(data.text, 2000) || (data.text == '' && data.imageId != null))
          && data.sentAt == request.time;
      }

      allow get: if isMissingDocument();
      allow read: if isMember(resource.data.fixationId);
      allow create: if isCaller(request.resource.data.authorId)
        && canWriteIn(request.resource.data.fixationId)
        && isId(id)
        && hasExactFields(['fixationId', 'authorId', 'text', 'imageId', 'sentAt'])
        && isValidMessage(request.resource.data);
      allow delete: if isCaller(resource.data.authorId) && canWriteIn(resource.data.fixationId);
    }

    match /media/{id} {
      allow read: if isCaller(resource.data.ownerId) || isMember(resource.data.fixationId);
    }

    match /highlights/{id} {
      allow get: if isCaller(getIdPart(id, 0));
      allow list: if isCaller(resource.data.userId);
      allow delete: if isCaller(getIdPart(id, 0)) && hasDocument('users', request.auth.uid);
    }

    match /trees/{userId} {
      allow get: if isCaller(userId);
    }

    match /notices/{id} {
      allow read: if isCaller(resource.data.userId);
      allow update: if isCaller(resource.data.userId)
        && isMember(resource.data.fixationId)
        && changesOnly(['dismissed'])
        && request.resource.data.dismissed == true;
    }

    match /reviews/{id} {
      allow read: if isCaller(resource.data.userId);
      allow create, update: if isCaller(request.resource.data.userId)
        && isMember(request.resource.data.fixationId)
        && id == request.resource.data.momentId + '_' + request.auth.uid
        && hasExactFields(['userId', 'fixationId', 'momentId', 'schedules', 'nextDueAt'])
        && request.resource.data.nextDueAt is timestamp
        && isOnMomentInFixation(request.resource.data)
        && request.resource.data.schedules is map;
    }

    match /fixationSummaries/{id} {
      allow read: if isMember(resource.data.fixationId);
    }

    match /tagSummaries/{id} {
      allow read: if isMember(resource.data.fixationId);
    }

    match /userSummaries/{id} {
      allow read: if isCaller(resource.data.userId);
    }

    // Lets the outbox learn that a moment was deleted. Such a record holds nothing else.
    match /momentRecords/{momentId} {
      allow get: if isMissingDocument() || (request.auth != null && resource.data.contribution == null);
    }

    // `deliveries` and `jobs` have no rule, so no client can read or write them.
  }
}
