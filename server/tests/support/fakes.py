from rowbeam.ask.sql_generator import SqlAnswer


class FakeMailer:
    def __init__(self):
        self.code_by_email = {}
        self.error = None

    def send_sign_in_code(self, email, code, lifetime):
        if self.error:
            raise self.error
        self.code_by_email[email] = code


class FakeSqlGenerator:
    def __init__(self):
        self.answer = SqlAnswer(sql="SELECT name FROM customers", explanation="Lists customers.")
        self.error = None
        self.on_call = lambda: None
        self.requests = []

    def generate_sql(self, request, account_hash):
        self.requests.append(request)
        self.on_call()
        if self.error:
            raise self.error
        return self.answer
