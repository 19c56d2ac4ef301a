rules_version = '2';

// A client writes only its own settings and its own media. Cloud Functions write everything else,
// and whatever is not allowed here, such as usageCounters, is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    // Mirrors tokenPolicy.ts.
    function isTokenAccepted(policy) {
      let token = request.auth.token;
      return token.email.lower() == policy.email
        && (policy.rejectedTokens == 'none'
          || (policy.rejectedTokens == 'unverified' && token.email_verified == true));
    }

    function getPolicyPath() {
      return /databases/$(database)/documents/tokenPolicies/$(request.auth.uid);
    }

    function isSignedIn() {
      return request.auth != null
        && (!exists(getPolicyPath()) || isTokenAccepted(get(getPolicyPath()).data));
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getBudget(budgetId) {
      return get(/databases/$(database)/documents/budgets/$(budgetId)).data;
    }

    function isMember(budget) {
      return isSignedIn() && request.auth.uid in budget.memberIds;
    }

    match /users/{userId} {
      function isIntegerUpTo(value, max) {
        return value is int && value >= 0 && value <= max;
      }

      // A timestamp over five minutes ahead would win against every later edit.
      function isValidTimestamp(timestamps, name) {
        let value = timestamps.get(name, '00000000000000_0');
        return value.matches('[0-9]{14}_[A-Za-z0-9]{1,32}')
          && int(value[0:14]) <= request.time.toMillis() + 5 * 60 * 1000;
      }

      // Mirrors userSettingsSchema.
      function isValidSettings(settings) {
        let fields = settings.fields;
        let timestamps = settings.fieldTimestamps;
        let setupSkipped = fields.get('setupSkipped', []);
        return settings.keys().hasOnly(['fields', 'fieldTimestamps'])
          && fields.keys().hasOnly(['bufferAmount', 'reminderLeadDays', 'setupSkipped', 'currencySymbol'])
          && timestamps.keys().toSet() == fields.keys().toSet()
          && isIntegerUpTo(fields.get('bufferAmount', 0), 9999999999)
          && isIntegerUpTo(fields.get('reminderLeadDays', 0), 30)
          && fields.get('currencySymbol', '$') in ['$', 'A$', 'AUD']
          && setupSkipped is list
          && setupSkipped.size() <= 5
          && setupSkipped.hasOnly(['balance', 'income', 'bills', 'setAsides', 'reminders'])
          && isValidTimestamp(timestamps, 'bufferAmount')
          && isValidTimestamp(timestamps, 'reminderLeadDays')
          && isValidTimestamp(timestamps, 'setupSkipped')
          && isValidTimestamp(timestamps, 'currencySymbol');
      }

      allow get: if isUser(userId);
      allow create: if isUser(userId)
        && request.resource.data.keys().hasOnly(['settings'])
        && isValidSettings(request.resource.data.settings);
      allow update: if isUser(userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['settings'])
        && isValidSettings(request.resource.data.settings);

      match /chatMessages/{messageId} {
        allow read: if isUser(userId);
      }
    }

    match /budgets/{budgetId} {
      allow read: if isMember(resource.data);

      match /records/{recordKey} {
        allow read: if isMember(getBudget(budgetId));
      }

      match /media/{mediaId} {
        // Parses the output of Date.prototype.toISOString, to the second.
        function parseInstant(text) {
          return timestamp.date(int(text[0:4]), int(text[5:7]), int(text[8:10]))
            + duration.time(int(text[11:13]), int(text[14:16]), int(text[17:19]), 0);
        }

        function hasSharing(budget) {
          let expiresAt = budget.get('ownerTierExpiresAt', null);
          return budget.ownerTier == 'pro'
            && (expiresAt == null || parseInstant(expiresAt) > request.time);
        }

        function canEdit(budget) {
          return isUser(budget.ownerId) || (isMember(budget) && hasSharing(budget));
        }

        function isValidMedia(media) {
          return media.keys().hasOnly(['ownerId', 'contentType', 'bytes'])
            && isUser(media.ownerId)
            && media.contentType in ['image/jpeg', 'image/png', 'application/pdf']
            && media.bytes is bytes
            && media.bytes.size() <= 900 * 1024;
        }

        allow read: if isMember(getBudget(budgetId));
        allow create: if canEdit(getBudget(budgetId)) && isValidMedia(request.resource.data);
        allow update: if canEdit(getBudget(budgetId))
          && isUser(resource.data.ownerId)
          && isValidMedia(request.resource.data);
        // A repeated delete finds no document, and succeeds.
        allow delete: if canEdit(getBudget(budgetId))
          && (resource == null || isUser(resource.data.ownerId));
      }
    }

    match /invites/{inviteId} {
      function isInvitee(invite) {
        return isSignedIn()
          && request.auth.token.email_verified == true
          && invite.email == request.auth.token.email.lower();
      }

      // A budget's id is its owner's user id.
      allow read: if isUser(resource.data.budgetId) || isInvitee(resource.data);
    }
  }
}
