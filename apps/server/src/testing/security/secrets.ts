/** Values that appear nowhere else, so that finding one in an answer or a dump means a leak. */
export const personalData = {
  buyer: { email: 'hoa.private@example.test', phone: '08041112222' },
  seller: {
    email: 'dang.private@example.test',
    phone: '07043334444',
    legalName: 'Đặng Hữu Khoa',
    birthDate: '1987-06-23',
  },
};

/** Where the buyer's orders go. */
export const HOME = {
  name: 'Lý Thu Hoa',
  postalCode: '5440034',
  prefecture: '27',
  city: '大阪市生野区',
  line1: '桃谷9-87-65',
  phone: '08045556666',
};

/** In the buyer's address book, and on no paid order. */
export const OTHER_HOME = { ...HOME, line1: '鶴橋8-76-54' };

export const PAYOUT_ACCOUNT = { number: '8642097', holderKana: 'ﾀﾞﾝ ﾌｳ ｺｱ' };
export const REFUND_ACCOUNT = { number: '9753108', holderKana: 'ﾘｲ ﾄｳ ﾎｱ' };

export const MARKUP = `<script>"Trà" & 'bánh'</script>`;
