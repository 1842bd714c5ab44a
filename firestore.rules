rules_version = '2';

// Anything not allowed here is denied. The server writes with the Admin SDK, which these rules do
// not apply to. Field shapes mirror domain/schemas/, as tests/rules/schema-agreement.test.ts checks.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getProfilePath() {
      return /databases/$(database)/documents/users/$(request.auth.uid);
    }

    // A deleted account's ID token stays valid for up to an hour, but its profile is deleted at once.
    function canWriteAs(userId) {
      return isUser(userId) && exists(getProfilePath());
    }

    // The claim outlives a revocation by up to an hour, so the profile must agree with it.
    function isEditor() {
      return isSignedIn()
        && request.auth.token.get('role', null) == 'editor'
        && get(getProfilePath()).data.role == 'editor';
    }

    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function hasFields(data, requiredFields, optionalFields) {
      return data.keys().hasAll(requiredFields) && data.keys().hasOnly(requiredFields.concat(optionalFields));
    }

    function changesOnlyFields(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, 1, maxLength);
    }

    function isOptionalPhone(value) {
      return value == null || (value is string && value.matches('[+\\(0-9][0-9 \\(\\)+.-]{2,29}'));
    }

    function isBetween(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isTime(value) {
      return value is timestamp && value >= timestamp.value(0) && value <= timestamp.date(9999, 1, 1);
    }

    function isFix(data) {
      return isBetween(data.lat, -90, 90)
        && isBetween(data.lon, -180, 180)
        && isBetween(data.accuracyM, 0, 40000000)
        && isTime(data.recordedAt);
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
    }

    function isFeatureType(value) {
      return value in ['cctv', 'light', 'guardian', 'safe_space'];
    }

    function hasAuditFields(data) {
      return isEditor() && data.updatedBy == request.auth.uid && data.updatedAt == request.time;
    }

    match /users/{userId} {
      // The white space is what JavaScript's trim removes.
      function isName(value) {
        let space = '[\\t-\\r\\p{Z}\\x{FEFF}]';
        return isText(value, 1, 80) && !value.matches('(?s)' + space + '.*|.*' + space);
      }

      function isProfilePhone(value) {
        return value == null
          || (isOptionalPhone(value) && value.matches('([^0-9]*[0-9]){3,15}([^0-9]*[^0-9 ])?'));
      }

      // A name or phone that version 1 rules allowed must not block a change to another field.
      function hasValidSettings(data) {
        return (data.displayName == resource.data.displayName || isName(data.displayName))
          && (data.phone == resource.data.phone || isProfilePhone(data.phone))
          && isOptionalText(data.pushHandle, 4096)
          && data.voiceEnabled is bool
          && isText(data.voicePhrase, 1, 80)
          && data.defaultCheckMinutes is int
          && isBetween(data.defaultCheckMinutes, 5, 240)
          && (data.get('pinId', null) == null || (data.pinId is string && isId(data.pinId)));
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changesOnlyFields(['displayName', 'phone', 'pushHandle', 'voiceEnabled', 'voicePhrase', 'defaultCheckMinutes', 'pinId'])
        && hasValidSettings(request.resource.data);
    }

    // No contact reads this. The server gives it to accepted contacts while a real SOS is active.
    match /emergencyProfiles/{userId} {
      function isEmergencyProfile(data) {
        return hasExactFields(data, ['fullName', 'birthYear', 'description', 'medicalNote'])
          && isOptionalText(data.fullName, 80)
          && (data.birthYear == null
            || (data.birthYear is int && isBetween(data.birthYear, 1900, request.time.year())))
          && isOptionalText(data.description, 200)
          && isOptionalText(data.medicalNote, 200);
      }

      allow get: if isUser(userId);
      allow create, update: if canWriteAs(userId) && isEmergencyProfile(request.resource.data);
      allow delete: if canWriteAs(userId);
    }

    match /contactLinks/{linkId} {
      // An invitation that was accepted on the web page stays visible until the app has linked it.
      function isInvitedPerson() {
        return isSignedIn()
          && request.auth.token.get('email_verified', false) == true
          && resource.data.email == request.auth.token.email.lower()
          && (resource.data.status == 'invited'
            || (resource.data.status == 'accepted' && resource.data.contactUserId == null));
      }

      allow read: if isUser(resource.data.ownerId)
        || isUser(resource.data.contactUserId)
        || isInvitedPerson();
    }

    match /locationAccess/{userId} {
      allow get: if isUser(userId);
    }

    match /locationPings/{pingId} {
      allow read: if isUser(resource.data.userId);
      allow create: if canWriteAs(request.resource.data.userId)
        && hasExactFields(request.resource.data, ['userId', 'lat', 'lon', 'accuracyM', 'recordedAt', 'context'])
        && isFix(request.resource.data)
        && request.resource.data.context in ['share', 'route', 'sos', 'check'];
    }

    match /liveLocations/{userId} {
      function isWatcher() {
        return isSignedIn()
          && request.auth.uid in get(/databases/$(database)/documents/locationAccess/$(userId)).data.watcherIds;
      }

      function isPublishingDevice(deviceId) {
        return isId(deviceId) && get(getProfilePath()).data.get('locationDeviceId', deviceId) == deviceId;
      }

      function isLiveLocation(data) {
        return hasExactFields(data, ['lat', 'lon', 'accuracyM', 'recordedAt', 'batteryLevel', 'routePolyline', 'deviceId', 'receivedAt'])
          && data.receivedAt == request.time
          && isPublishingDevice(data.deviceId)
          && isFix(data)
          && (data.batteryLevel == null || isBetween(data.batteryLevel, 0, 1))
          && isOptionalText(data.routePolyline, 50000);
      }

      // A stored time in the future came from a wrong phone clock, and must not block later fixes.
      function isInOrder() {
        return request.resource.data.recordedAt >= resource.data.recordedAt
          || resource.data.recordedAt > request.time + duration.value(1, 'm');
      }

      allow get: if isUser(userId) || isWatcher();
      allow create: if canWriteAs(userId) && isLiveLocation(request.resource.data);
      allow update: if canWriteAs(userId) && isLiveLocation(request.resource.data) && isInOrder();
      allow delete: if canWriteAs(userId);
    }

    match /routePlans/{planId} {
      function hasValidProgress(data) {
        return data.chosenIndex is int
          && isBetween(data.chosenIndex, 0, data.candidates.size() - 1)
          && data.state in ['planned', 'active', 'arrived', 'cancelled']
          && (data.startedAt == null || isTime(data.startedAt));
      }

      allow read: if isUser(resource.data.userId);
      allow update: if canWriteAs(resource.data.userId)
        && changesOnlyFields(['chosenIndex', 'state', 'startedAt'])
        && hasValidProgress(request.resource.data);
    }

    // Listen to these three with a query on userId: a document that does not exist has no owner.
    match /sosEvents/{sosId} {
      allow read: if isUser(resource.data.userId);
    }

    match /alertDeliveries/{deliveryId} {
      allow read: if isUser(resource.data.userId);
    }

    match /securityChecks/{checkId} {
      allow read: if isUser(resource.data.userId);
    }

    // A feature is never deleted. It becomes a tombstone, so that caches learn of the deletion.
    match /safetyFeatures/{featureId} {
      function isOpeningHours(days) {
        return days is list
          && days.size() == 7
          && days[0] is string && days[1] is string && days[2] is string && days[3] is string
          && days[4] is string && days[5] is string && days[6] is string
          && days.join(';').matches(
            '(((([01][0-9]|2[0-3]):[0-5][0-9])-(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)(,|;|$))|;){0,80}'
          )
          && !days.join('').matches('.*;.*')
          && !days.join(';').matches('.*,(;.*)?');
      }

      function isHoursExceptions(value) {
        let date = '[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])';
        let period = '([01][0-9]|2[0-3]):[0-5][0-9]-(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)';
        return value == null
          || (isText(value, 1, 2600) && (value + '; ').matches('(' + date + ' (off|' + period + '(,' + period + ')*); )+'));
      }

      function isFeature(data) {
        return hasFields(
            data,
            ['type', 'name', 'lat', 'lon', 'openingHours', 'phone', 'active', 'note', 'deleted', 'importId', 'updatedBy', 'updatedAt'],
            ['assetId', 'hoursExceptions', 'importedRow', 'revision']
          )
          && isFeatureType(data.type)
          && isText(data.name, 1, 80)
          && isBetween(data.lat, -90, 90)
          && isBetween(data.lon, -180, 180)
          && (data.openingHours == null || isOpeningHours(data.openingHours))
          && isHoursExceptions(data.get('hoursExceptions', null))
          && isOptionalPhone(data.phone)
          && data.active is bool
          && isOptionalText(data.note, 500)
          && data.deleted is bool
          && (data.importId == null || isId(data.importId))
          && isOptionalText(data.get('assetId', null), 80)
          && isOptionalText(data.get('importedRow', null), 8000)
          && data.get('revision', 1) is int;
      }

      function isNearBoundary(data) {
        let bounds = get(/databases/$(database)/documents/areaBoundaries/town).data.featureBounds;
        return isBetween(data.lat, bounds.minLat, bounds.maxLat)
          && isBetween(data.lon, bounds.minLon, bounds.maxLon);
      }

      // A write can add `hoursExceptions: null` to a document that lacks the field.
      function preservesFields(before, after) {
        return changesOnlyFields(['deleted', 'assetId', 'hoursExceptions', 'importId', 'importedRow', 'revision', 'updatedBy', 'updatedAt'])
          && after.get('hoursExceptions', null) == before.get('hoursExceptions', null);
      }

      // The revision refuses a write that was planned before another one, and a stale form cannot
      // edit a tombstone. A feature that a changed boundary has left far away can stay where it is.
      function isAllowedUpdate(before, after) {
        return after.get('revision', 0) == before.get('revision', 0) + 1
          && (!after.deleted || preservesFields(before, after))
          && ((after.lat == before.lat && after.lon == before.lon) || isNearBoundary(after));
      }

      allow read: if isSignedIn();
      allow create: if isId(featureId)
        && hasAuditFields(request.resource.data)
        && isFeature(request.resource.data)
        && request.resource.data.get('revision', 1) == 1
        && isNearBoundary(request.resource.data);
      allow update: if hasAuditFields(request.resource.data)
        && isFeature(request.resource.data)
        && isAllowedUpdate(resource.data, request.resource.data);
    }

    // The server copies into these only fields of safetyFeatures, which has the same readers.
    match /featureSnapshots/current {
      allow get: if isSignedIn();
    }

    match /featureChunks/{chunkId} {
      allow get: if isSignedIn();
    }

    match /streetClosures/{closureId} {
      function isClosure(data) {
        return hasExactFields(data, ['polyline', 'streetName', 'reason', 'expiresAt', 'updatedBy', 'updatedAt'])
          && isText(data.polyline, 4, 10000)
          && data.polyline.matches('[?-~]+')
          && isOptionalText(data.streetName, 255)
          && isText(data.reason, 1, 80)
          && data.expiresAt > request.time
          && data.expiresAt <= request.time + duration.value(400, 'd');
      }

      allow read: if isSignedIn();
      allow create, update: if isId(closureId)
        && hasAuditFields(request.resource.data)
        && isClosure(request.resource.data);
      allow delete: if isEditor();
    }

    // The server creates a report, and stores nothing about its author.
    match /walkerReports/{reportId} {
      allow read: if isEditor();
      allow update: if isEditor() && changesOnlyFields(['isOpen']) && request.resource.data.isOpen is bool;
    }

    match /featureImports/{importId} {
      function isCount(value) {
        return value is int && value >= 0;
      }

      function isFeatureImport(data) {
        return hasFields(
            data,
            ['fileName', 'type', 'featureCount', 'state', 'updatedBy', 'updatedAt'],
            ['sourceId', 'filter', 'changedCount', 'removedCount', 'batchCount']
          )
          && isText(data.fileName, 1, 255)
          && (data.type == null || isFeatureType(data.type))
          && (data.get('sourceId', null) == null || isId(data.sourceId))
          && isOptionalText(data.get('filter', null), 100000)
          && isCount(data.featureCount)
          && isCount(data.get('changedCount', 0))
          && isCount(data.get('removedCount', 0))
          && isCount(data.get('batchCount', 0))
          && data.state in ['importing', 'complete', 'undoing', 'undone'];
      }

      allow read: if isEditor();
      allow create, update: if isId(importId)
        && hasAuditFields(request.resource.data)
        && isFeatureImport(request.resource.data);

      match /undoLog/{batchId} {
        allow read: if isEditor();
        allow create: if isEditor()
          && isId(batchId)
          && hasExactFields(request.resource.data, ['batchNumber', 'entries'])
          && isCount(request.resource.data.batchNumber)
          && request.resource.data.entries is string;
      }
    }

    // Someone who is signed out gets the details from the getPartnership function.
    match /partnership/details {
      function isOptionalEmail(value) {
        return value == null || (isText(value, 3, 254) && value.matches("[A-Za-z0-9_'+.-]+@[A-Za-z0-9.-]+"));
      }

      function isDetails(data) {
        return hasExactFields(data, ['name', 'email', 'phone', 'privacyEmail', 'updatedBy', 'updatedAt'])
          && isText(data.name, 1, 80)
          && isOptionalEmail(data.email)
          && isOptionalPhone(data.phone)
          && isOptionalEmail(data.privacyEmail);
      }

      allow get: if isSignedIn();
      allow create, update: if hasAuditFields(request.resource.data) && isDetails(request.resource.data);
    }

    match /dailyCounts/{date} {
      allow read: if isEditor();
    }

    match /editorChanges/{changeId} {
      function isEditorChange(data) {
        return hasExactFields(data, ['action', 'subject', 'name', 'updatedBy', 'updatedAt'])
          && isText(data.action, 1, 20)
          && isText(data.subject, 1, 20)
          && isOptionalText(data.name, 80);
      }

      allow read: if isEditor();
      allow create: if hasAuditFields(request.resource.data) && isEditorChange(request.resource.data);
    }

    match /areaBoundaries/{boundaryId} {
      function isBoundary(data) {
        return hasFields(data, ['polygon', 'featureBounds', 'updatedBy', 'updatedAt'], ['previousPolygon'])
          && isText(data.polygon, 1, 60000)
          && isOptionalText(data.get('previousPolygon', null), 60000)
          && hasExactFields(data.featureBounds, ['minLat', 'minLon', 'maxLat', 'maxLon'])
          && isBetween(data.featureBounds.minLat, -90, data.featureBounds.maxLat)
          && isBetween(data.featureBounds.maxLat, -90, 90)
          && isBetween(data.featureBounds.minLon, -180, data.featureBounds.maxLon)
          && isBetween(data.featureBounds.maxLon, -180, 180);
      }

      allow read: if isSignedIn();
      allow create, update: if boundaryId == 'town'
        && hasAuditFields(request.resource.data)
        && isBoundary(request.resource.data);
    }
  }
}
