rules_version = '2';

// Whatever is not allowed here is closed to every client: all catalog and progress writes, and the
// server's own signIns, sendCounts, phoneLinks and guestClaims.
service cloud.firestore {
  match /databases/{database}/documents {
    function stored(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function isLessonPublished(lessonId) {
      return stored('lessons', lessonId).published == true;
    }

    match /catalog/revision {
      allow get: if true;
    }

    match /courses/{id} {
      allow read: if resource.data.published == true;
    }

    match /units/{id} {
      allow read: if true;
    }

    match /lessons/{id} {
      allow read: if resource.data.published == true;
    }

    match /resources/{id} {
      allow read: if isLessonPublished(resource.data.lessonId);
    }

    match /games/{id} {
      allow read: if isLessonPublished(resource.data.lessonId);
    }

    match /gameItems/{id} {
      allow read: if isLessonPublished(stored('games', resource.data.gameId).lessonId);
    }

    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // The bounds below are those of src/domain/profile.ts; tests/rules keeps the two in step.
    // The app measures a name in UTF-16 units, where an emoji counts twice.
    function isName(name) {
      return name is string
        && name.replace('[\\x{10000}-\\x{10FFFF}]', 'xx').matches('(?s).{2,40}')
        && !name.matches('[\\s\\v\\p{Z}\\x{FEFF}\\x{200C}\\x{200D}]*');
    }

    function isAge(age) {
      return age is int && age >= 9 && age <= 99;
    }

    function isProvince(code) {
      return code in [
        'AF-BAL', 'AF-BAM', 'AF-BDG', 'AF-BDS', 'AF-BGL', 'AF-DAY', 'AF-FRA', 'AF-FYB',
        'AF-GHA', 'AF-GHO', 'AF-HEL', 'AF-HER', 'AF-JOW', 'AF-KAB', 'AF-KAN', 'AF-KAP',
        'AF-KDZ', 'AF-KHO', 'AF-KNR', 'AF-LAG', 'AF-LOG', 'AF-NAN', 'AF-NIM', 'AF-NUR',
        'AF-PAN', 'AF-PAR', 'AF-PIA', 'AF-PKA', 'AF-SAM', 'AF-SAR', 'AF-TAK', 'AF-URU',
        'AF-WAR', 'AF-ZAB'
      ];
    }

    function isProfileEdit(before, after) {
      return after.diff(before).affectedKeys()
          .hasOnly(['displayName', 'age', 'provinceCode', 'uiLanguage', 'audioMuted', 'updatedAt'])
        && (after.displayName == null || isName(after.displayName))
        && (after.age == null || isAge(after.age))
        && (after.provinceCode == null || isProvince(after.provinceCode))
        && after.uiLanguage in ['fa-AF', 'ps', 'en']
        && after.audioMuted is bool
        && after.updatedAt in [before.updatedAt, request.time];
    }

    match /profiles/{uid} {
      // This does not look at the document, so a second phone can learn that it is gone.
      allow get: if isOwner(uid);
      allow update: if isOwner(uid) && isProfileEdit(resource.data, request.resource.data);

      match /progress/{lessonId} {
        allow read: if isOwner(uid);
      }
    }
  }
}
