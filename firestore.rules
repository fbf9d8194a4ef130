rules_version = '2';

// Whatever is not allowed here is denied. Cloud Functions and the employer console use server
// credentials, to which rules do not apply. The limits repeat those of domain/src/records.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function isSignedIn() {
      return request.auth != null;
    }

    function isOwner(uid) {
      return isSignedIn() && request.auth.uid == uid;
    }

    // An ID token outlives its account by up to an hour; the deletion marker blocks its writes.
    function canWriteAs(uid) {
      return isOwner(uid) && !exists(/databases/$(database)/documents/accountDeletions/$(uid));
    }

    // Only the Admin SDK can set the companyId claim.
    function isCompanyUser() {
      return isSignedIn() && request.auth.token.get('companyId', null) is string;
    }

    function isUserOfCompany(companyId) {
      return isCompanyUser() && request.auth.token.companyId == companyId;
    }

    function isOwnApplicationId(applicationId) {
      return isSignedIn() && applicationId.matches(request.auth.uid + '_.+');
    }

    function getData(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    // Rules cannot query, so the grant names an application. The application alone decides.
    function hasActiveApplicationFrom(uid) {
      let grant = get(/databases/$(database)/documents/profiles/$(uid)/accessGrants/$(request.auth.token.companyId));
      let application = getData('applications', grant.data.applicationId);
      return application.profileId == uid
        && isUserOfCompany(application.companyId)
        && !(application.status in ['withdrawn', 'rejected']);
    }

    function canReadCandidate(uid) {
      return isOwner(uid) || (isCompanyUser() && hasActiveApplicationFrom(uid));
    }

    // Values

    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function isString(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isInteger(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isMap(value, maxEntryCount) {
      return value is map && value.size() <= maxEntryCount;
    }

    // A replayed create is an update with a new createdAt. Refusing it protects later edits.
    function hasValidCreatedAt(data) {
      return data.createdAt == (resource == null ? request.time : resource.data.createdAt);
    }

    function hasValidJobSnapshot(data) {
      return isString(data.jobTitle, 0, 1000) && isString(data.companyName, 0, 1000);
    }

    // Records that the candidate writes

    match /profiles/{uid} {
      function hasValidBasics(data) {
        let allowsEmpty = data.setupStep != null;
        return isString(data.headline, 0, 120)
          && ((allowsEmpty && data.fullName == '') || isString(data.fullName, 2, 80))
          && ((allowsEmpty && data.city == '') || isString(data.city, 1, 80))
          && ((allowsEmpty && data.phone == '') || data.phone.matches('[+][1-9][0-9]{1,14}'))
          && ((allowsEmpty && data.email == '') || (isString(data.email, 3, 254) && data.email.matches('[^@ ]+@[^@ ]+')));
      }

      // Rules cannot loop, so they check the entry counts and zod checks the entries.
      function hasValidCareer(data) {
        return isMap(data.skills, 35)
          && isMap(data.experience, 50)
          && isMap(data.education, 20)
          && isInteger(data.totalExperienceMonths, 0, 960)
          && (data.experienceMonthsOverride == null || isInteger(data.experienceMonthsOverride, 0, 960))
          && data.hasNoExperience is bool;
      }

      function hasValidPreferences(data) {
        return isInteger(data.noticePeriodDays, 0, 365)
          && data.preferredWorkModes is list
          && data.preferredWorkModes.size() <= 3
          && data.preferredWorkModes.hasOnly(['onsite', 'remote', 'hybrid']);
      }

      function isOwnReadyVideo(videoId) {
        let video = getAfter(/databases/$(database)/documents/introVideos/$(videoId)).data;
        return video.profileId == uid && video.status == 'ready';
      }

      function hasValidIntroVideoId(data) {
        return data.introVideoId == null
          || (resource != null && data.introVideoId == resource.data.introVideoId)
          || (data.introVideoId is string && isOwnReadyVideo(data.introVideoId));
      }

      // A step that another device queued offline must not reopen a finished wizard.
      function hasValidSetupStep(data) {
        let isUnfinished = resource == null || resource.data.setupStep != null;
        return data.setupStep == null
          || (isUnfinished && data.setupStep in ['basics', 'skills', 'experience', 'education', 'preferences', 'introVideo']);
      }

      function isValidProfile(data) {
        return hasExactKeys(data, [
            'userId', 'fullName', 'headline', 'phone', 'email', 'city', 'skills', 'experience', 'education',
            'totalExperienceMonths', 'experienceMonthsOverride', 'hasNoExperience', 'noticePeriodDays',
            'preferredWorkModes', 'introVideoId', 'completeness', 'setupStep', 'createdAt', 'updatedAt'
          ])
          && data.userId == uid
          && hasValidBasics(data)
          && hasValidCareer(data)
          && hasValidPreferences(data)
          && hasValidIntroVideoId(data)
          && isInteger(data.completeness, 0, 100)
          && hasValidSetupStep(data)
          && hasValidCreatedAt(data)
          && data.updatedAt == request.time;
      }

      allow get: if canReadCandidate(uid);
      allow create, update: if canWriteAs(uid) && isValidProfile(request.resource.data);

      match /{subcollection}/{documentId} {
        allow read: if isOwner(uid);
        allow delete: if canWriteAs(uid);
      }

      // The named application is not checked here: a stale grant must not fail the withdrawal in its
      // batch. It gives no access, and the reconcileApplication function corrects it.
      match /accessGrants/{companyId} {
        allow create, update: if canWriteAs(uid)
          && hasExactKeys(request.resource.data, ['applicationId'])
          && isString(request.resource.data.applicationId, 1, 400)
          && isOwnApplicationId(request.resource.data.applicationId);
      }

      // A device whose session has ended learns of the account's deletion from the absence of its own probe.
      // Any id but that random one is absent too, whether or not the account exists.
      match /deletionProbes/{probeId} {
        allow get: if resource == null;
        allow create, update: if canWriteAs(uid) && request.resource.data.size() == 0;
      }

      match /drafts/{formKey} {
        allow create, update: if canWriteAs(uid)
          && hasExactKeys(request.resource.data, ['valuesJson'])
          && isString(request.resource.data.valuesJson, 0, 20000);
      }

      match /jobMarks/{jobId} {
        allow create, update: if canWriteAs(uid)
          && hasExactKeys(request.resource.data, ['kind', 'jobTitle', 'companyName', 'updatedAt'])
          && request.resource.data.kind in ['saved', 'hidden']
          && hasValidJobSnapshot(request.resource.data)
          && request.resource.data.updatedAt == request.time;
      }

      // A stored file that the app has yet to delete.
      match /mediaDeletions/{videoId} {
        allow create, update: if canWriteAs(uid)
          && hasExactKeys(request.resource.data, ['mediaPublicId'])
          && isString(request.resource.data.mediaPublicId, 1, 1024);
      }

      match /notes/{applicationId} {
        allow create, update: if canWriteAs(uid)
          && isOwnApplicationId(applicationId)
          && hasExactKeys(request.resource.data, ['text', 'updatedAt'])
          && isString(request.resource.data.text, 0, 5000)
          && request.resource.data.updatedAt == request.time;
      }

      match /settings/notifications {
        allow create, update: if canWriteAs(uid)
          && request.resource.data.keys().hasOnly([
            'interviewReminders', 'applicationUpdates', 'slotUpdates', 'feedbackUpdates', 'showsCompanyNames'
          ])
          && request.resource.data.values().hasOnly([true, false]);
      }
    }

    // Separate from the profile because rules cannot hide fields.
    match /salaries/{uid} {
      function isOptionalAmount(value) {
        return value == null || (value is number && value >= 0 && value <= 1000000000000);
      }

      function isValidSalary(data) {
        return data.keys().hasOnly(['currentSalary', 'expectedSalary', 'salaryCurrency', 'updatedAt'])
          && isOptionalAmount(data.get('currentSalary', null))
          && isOptionalAmount(data.get('expectedSalary', null))
          && data.salaryCurrency.matches('[A-Z]{3}')
          && data.updatedAt == request.time;
      }

      allow get: if canReadCandidate(uid);
      allow create, update: if canWriteAs(uid) && isValidSalary(request.resource.data);
    }

    match /introVideos/{videoId} {
      function isValidIntroVideo(data) {
        return hasExactKeys(data, ['profileId', 'mediaPublicId', 'url', 'durationSec', 'status', 'createdAt'])
          && data.status in ['uploading', 'processing', 'ready', 'failed']
          && isString(data.mediaPublicId, data.status == 'ready' ? 1 : 0, 1024)
          && isString(data.url, 0, 2048)
          && isInteger(data.durationSec, 15, 120)
          && hasValidCreatedAt(data);
      }

      function isShownOnProfile(uid) {
        let profilePath = /databases/$(database)/documents/profiles/$(uid);
        return existsAfter(profilePath) && getAfter(profilePath).data.introVideoId == videoId;
      }

      // A replayed delete and the read-back of a refused create both address a missing document.
      allow get: if isSignedIn() && resource == null;
      allow delete: if isSignedIn() && resource == null && canWriteAs(request.auth.uid);

      allow read: if canReadCandidate(resource.data.profileId);
      allow create: if canWriteAs(request.resource.data.profileId) && isValidIntroVideo(request.resource.data);
      allow update: if canWriteAs(resource.data.profileId)
        && request.resource.data.profileId == resource.data.profileId
        && (resource.data.status != 'ready' || request.resource.data.status == 'ready')
        && isValidIntroVideo(request.resource.data);
      allow delete: if canWriteAs(resource.data.profileId) && !isShownOnProfile(resource.data.profileId);
    }

    match /applications/{applicationId} {
      function isForOpenJob(data) {
        let job = getData('jobs', data.jobId);
        return job.status == 'open' && job.companyId == data.companyId;
      }

      // The scoreApplication function overwrites matchScore.
      function isValidNewApplication(data) {
        return hasExactKeys(data, [
            'jobId', 'profileId', 'companyId', 'jobTitle', 'companyName', 'status', 'matchScore', 'createdAt', 'updatedAt'
          ])
          && applicationId == data.profileId + '_' + data.jobId
          && data.status == 'interested'
          && isInteger(data.matchScore, 0, 100)
          && hasValidJobSnapshot(data)
          && data.createdAt == request.time
          && data.updatedAt == request.time
          && isForOpenJob(data);
      }

      function isWithdrawal(data) {
        return data.diff(resource.data).affectedKeys().hasOnly(['status', 'updatedAt'])
          && resource.data.status in ['interested', 'shortlisted']
          && data.status == 'withdrawn'
          && data.updatedAt == request.time;
      }

      allow get: if isOwnApplicationId(applicationId) && resource == null;
      allow read: if isOwner(resource.data.profileId) || isUserOfCompany(resource.data.companyId);
      allow create: if canWriteAs(request.resource.data.profileId) && isValidNewApplication(request.resource.data);
      allow update: if canWriteAs(resource.data.profileId) && isWithdrawal(request.resource.data);
    }

    // Records that only the server writes

    match /accountDeletions/{uid} {
      allow get: if isOwner(uid);
    }

    match /companies/{companyId} {
      allow read: if isSignedIn();
    }

    match /jobs/{jobId} {
      allow read: if isSignedIn();
    }

    match /jobIndex/{shardId} {
      allow read: if isSignedIn();
    }

    match /slots/{slotId} {
      allow read: if isOwnApplicationId(resource.data.applicationId);
    }

    match /interviews/{interviewId} {
      allow read: if isOwner(resource.data.profileId) || isUserOfCompany(resource.data.companyId);
    }

    function isOwnPublishedFeedback(feedback) {
      return isSignedIn()
        && feedback.publishedAt > timestamp.value(0)
        && isOwner(getData('interviews', feedback.interviewId).profileId);
    }

    // A query may cause 10 document reads: 1 per interviewId here, 2 per feedbackId below.
    match /feedback/{feedbackId} {
      allow read: if isOwnPublishedFeedback(resource.data);
    }

    match /criterionScores/{scoreId} {
      allow read: if isOwnPublishedFeedback(getData('feedback', resource.data.feedbackId));
    }

    match /rooms/{roomName}/participants/{uid} {
      function getParticipantPath(participantUid) {
        return /databases/$(database)/documents/rooms/$(roomName)/participants/$(participantUid);
      }

      // createRoomAccess writes the caller's record inside the join window; expiresAt is the window's end.
      function isAdmitted() {
        return isSignedIn()
          && exists(getParticipantPath(request.auth.uid))
          && request.time <= get(getParticipantPath(request.auth.uid)).data.expiresAt;
      }

      // Clients repeat their sessionId in each update, so a late write from an earlier join is refused.
      function isValidPresence(data) {
        return data.diff(resource.data).affectedKeys()
            .hasOnly(['isPresent', 'hasConnected', 'isMicOn', 'isCameraOn', 'isAudioOnly'])
          && data.isPresent in [false, resource.data.isPresent]
          && data.hasConnected in [true, resource.data.hasConnected]
          && data.isMicOn is bool
          && data.isCameraOn is bool
          && data.isAudioOnly is bool;
      }

      allow read: if isAdmitted();
      allow update: if canWriteAs(uid) && isAdmitted() && isValidPresence(request.resource.data);

      // A signal holds the sender's network addresses, so only its recipient reads it.
      match /signals/{recipientUid} {
        function isValidSignal(data) {
          return hasExactKeys(data, ['senderSessionId', 'recipientSessionId', 'revision', 'type', 'sdp', 'iceCandidates'])
            && data.senderSessionId == get(getParticipantPath(uid)).data.sessionId
            && data.recipientSessionId == get(getParticipantPath(recipientUid)).data.sessionId
            && data.revision is int && data.revision > 0
            && data.type in ['offer', 'answer']
            && isString(data.sdp, 1, 50000)
            && data.iceCandidates is list && data.iceCandidates.size() <= 100;
        }

        allow get: if isOwner(recipientUid) && isAdmitted();
        allow create, update: if canWriteAs(uid) && isAdmitted() && isValidSignal(request.resource.data);
      }

      // Only createRoomAccess reads it.
      match /reports/lostPeers {
        function isValidLostPeerReport(data) {
          return hasExactKeys(data, ['sessionId', 'lostSessionIds'])
            && data.sessionId == get(getParticipantPath(uid)).data.sessionId
            && data.lostSessionIds is list && data.lostSessionIds.size() <= 100;
        }

        allow create, update: if canWriteAs(uid) && isAdmitted() && isValidLostPeerReport(request.resource.data);
      }
    }
  }
}
