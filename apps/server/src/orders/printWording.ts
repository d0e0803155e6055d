import type { Language } from '@marketplace/contract';

const en = {
  packingSlip: 'Packing slip',
  receipt: 'Receipt',
  number: 'Order number',
  orderedOn: 'Ordered on',
  paidOn: 'Paid on',
  shipTo: 'Ship to',
  buyer: 'Received from',
  seller: 'Seller',
  item: 'Item',
  unitPrice: 'Unit price',
  quantity: 'Quantity',
  amount: 'Amount',
  shipping: 'Shipping',
  total: 'Total (tax incl.)',
  method: 'Payment method',
  methods: {
    card: 'Visa card',
    paypay: 'PayPay',
    bank_transfer: 'Bank transfer',
    konbini: 'Convenience store',
    apple_pay: 'Apple Pay',
  },
  slipNote:
    'Please check the goods, then confirm receipt in the Chợ Việt app. If something is wrong, open a dispute first.',
  receiptNote:
    'Chợ Việt collected this amount on the seller’s behalf. This is not a qualified invoice for consumption tax.',
};

export const printWording: Record<Language, typeof en> = {
  en,
  ja: {
    packingSlip: '納品書',
    receipt: '領収書',
    number: '注文番号',
    orderedOn: '注文日',
    paidOn: '支払日',
    shipTo: 'お届け先',
    buyer: '宛名',
    seller: '出品者',
    item: '商品',
    unitPrice: '単価',
    quantity: '数量',
    amount: '金額',
    shipping: '送料',
    total: '合計（税込）',
    method: '支払い方法',
    methods: {
      card: 'Visaカード',
      paypay: 'PayPay',
      bank_transfer: '銀行振込',
      konbini: 'コンビニ払い',
      apple_pay: 'Apple Pay',
    },
    slipNote:
      '中身をお確かめのうえ、Chợ Việtアプリで受取確認をお願いします。問題がある場合は、受取確認の前に申し立ててください。',
    receiptNote:
      '上記の金額を、出品者に代わりChợ Việtが領収しました。本書は適格請求書ではありません。',
  },
  vi: {
    packingSlip: 'Phiếu giao hàng',
    receipt: 'Biên nhận',
    number: 'Số đơn hàng',
    orderedOn: 'Ngày đặt',
    paidOn: 'Ngày thanh toán',
    shipTo: 'Giao đến',
    buyer: 'Người trả tiền',
    seller: 'Người bán',
    item: 'Sản phẩm',
    unitPrice: 'Đơn giá',
    quantity: 'Số lượng',
    amount: 'Thành tiền',
    shipping: 'Phí vận chuyển',
    total: 'Tổng cộng (đã gồm thuế)',
    method: 'Cách thanh toán',
    methods: {
      card: 'Thẻ Visa',
      paypay: 'PayPay',
      bank_transfer: 'Chuyển khoản ngân hàng',
      konbini: 'Cửa hàng tiện lợi (konbini)',
      apple_pay: 'Apple Pay',
    },
    slipNote:
      'Hãy kiểm tra hàng rồi xác nhận đã nhận hàng trong ứng dụng Chợ Việt. Nếu có vấn đề, hãy khiếu nại trước.',
    receiptNote:
      'Chợ Việt đã thu số tiền này thay cho người bán. Đây không phải hóa đơn khấu trừ thuế tiêu dùng.',
  },
};
