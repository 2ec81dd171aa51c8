export const PRIVACY_NOTICE = {
  icon: 'lock-closed-outline',
  en: {
    title: 'Privacy notice',
    summary: 'What Gyeol keeps about you, who sees it, and how to remove it.',
    sections: {
      'What we keep, and why':
        'Your email, to sign you in and send notices. Your legal name, birth date and verification ID, to check your age and keep to one account a person. Your display name and district, and what you add: bookings, hair profile, records, photos, reviews, consultations and messages to us. Designers also give a licence photo and salon details.',
      'What other members see':
        'Your display name, never your legal name, birth date or email. A review is public, with any photos and hair traits that you add to it. A consultation shows in Advice only if you allow it, without your name or photos. A designer’s profile and salon details are public; the licence, legal name and birth date are shown to moderators for approval.',
      'Your hair profile and allergies':
        'A designer reads them only for a confirmed booking on which you turned sharing on, and for at most 24 hours after it ends. You can see who looked. Allergies are stored only with your separate consent, and are encrypted.',
      'Your photos':
        'We remove the position and other metadata from every photo. Lookbook photos are yours alone. Record photos are seen by you and that visit’s designer, and by others only if you share or agree to publish them. Consultation photos are seen only by those that the form names, and by a moderator if they are reported. A reference photo is never public. To make a preview, your photo and the reference go to an image server that we run.',
      'Your position':
        'It is read only when you ask for designers near you, used for that search, and never stored. A designer may choose to save the salon’s position.',
      'Trends and advertising':
        'Your searches and the styles that you view or save count towards trends for 14 days. The advertising ID is read only when a campaign link opens the app, is sent hashed, and is tied to no account. You can opt out in Settings. We sell no data.',
      'How long we keep it':
        'Until you delete it or your account. Seven days after you ask, we remove the account, its records and its photos. Reviews stay without your name, and so do the hair records that a designer wrote for customers. If sign-up is refused, we keep only the time and the reason.',
      'Your rights':
        'In the app you can edit your details and hair profile, clear your allergy note, stop sharing, withdraw a published work and delete your account. For any other request, use Contact Us.',
    },
  },
  ko: {
    title: '개인정보 처리방침',
    summary:
      '결이 어떤 정보를 보관하고, 누가 보며, 어떻게 지우는지 알려 드려요.',
    sections: {
      '수집 항목과 목적':
        '로그인과 알림을 위해 이메일을, 나이 확인과 중복 가입 방지를 위해 이름, 생년월일, 인증 식별값을 보관해요. 닉네임과 지역, 그리고 직접 입력한 예약, 헤어 프로필, 기록, 사진, 리뷰, 상담, 문의도 보관해요. 디자이너는 면허증 사진과 살롱 정보를 더 제출해요.',
      '다른 회원에게 보이는 정보':
        '닉네임만 보이고 이름, 생년월일, 이메일은 보이지 않아요. 리뷰는 직접 추가한 사진, 모발 정보와 함께 공개돼요. 상담은 허용한 경우에만 이름과 사진 없이 상담 모음에 실려요. 디자이너의 프로필과 살롱 정보는 공개되고, 면허증과 이름, 생년월일은 심사하는 운영자가 봐요.',
      '헤어 프로필과 알레르기':
        '공유를 켠 확정 예약의 디자이너만, 예약이 끝난 뒤 길어야 24시간까지 볼 수 있어요. 누가 열람했는지 확인할 수 있어요. 알레르기는 별도 동의가 있을 때만 암호화해 저장해요.',
      사진: '모든 사진에서 위치 등 메타데이터를 지워요. 룩북 사진은 나만 봐요. 헤어 기록의 사진은 나와 시술한 디자이너가 보고, 공유하거나 공개에 동의한 경우에만 다른 사람에게 보여요. 상담 사진은 작성 화면에 안내된 사람만 보고, 신고된 경우에만 운영자가 봐요. 참고 사진은 공개되지 않아요. 미리보기를 만들 때는 내 사진과 참고 사진을 결이 운영하는 이미지 서버로 보내요.',
      위치: '내 주변을 검색할 때만 읽고, 그 검색에만 쓰며 저장하지 않아요. 디자이너는 살롱 위치를 저장할 수 있어요.',
      '트렌드와 광고':
        '검색어와 조회하거나 저장한 스타일은 14일 동안 트렌드 집계에 쓰여요. 광고 ID는 캠페인 링크로 앱을 열 때만 읽어 해시로 보내며 계정과 연결하지 않아요. 설정에서 거부할 수 있고, 어떤 정보도 판매하지 않아요.',
      '보관 기간':
        '직접 지우거나 탈퇴할 때까지 보관해요. 삭제를 요청하면 7일 뒤에 계정과 기록, 사진을 지우고 리뷰와 디자이너가 고객에게 써 준 헤어 기록은 이름 없이 남겨요. 가입이 거절되면 시각과 사유만 남겨요.',
      '이용자의 권리':
        '앱에서 내 정보와 헤어 프로필을 고치고, 알레르기 메모를 지우고, 공유나 작품 공개 동의를 철회하고, 계정을 삭제할 수 있어요. 그 밖의 요청은 문의하기로 알려 주세요.',
    },
  },
};
